/** Lower case, without accents or stray spaces: "  Plátano " and "PLATANO" fold alike. */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
