export const sourceTopics = ['targets', 'weight', 'fasting', 'water', 'food', 'coach'] as const;
export type SourceTopic = (typeof sourceTopics)[number];
