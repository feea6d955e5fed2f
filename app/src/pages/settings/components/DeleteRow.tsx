export { DeleteAccountRow as DeleteRow } from '@/components/account/DeleteAccountRow';
