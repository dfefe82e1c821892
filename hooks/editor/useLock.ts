import { useAccount } from '@/hooks/account/AccountProvider';

/** Why something cannot be changed. */
export type Lock = 'colleague' | 'unowned';

/** Undefined for what is the editor's own, or does not exist yet. */
export function useLock(content: { ownerUid: string | null } | null | undefined): Lock | undefined {
  const { uid } = useAccount().server;
  if (!content || content.ownerUid === uid) return undefined;
  return content.ownerUid === null ? 'unowned' : 'colleague';
}
