import type { Instant } from "./dates";

export interface Account {
  id: string;
  username: string;
  shouldStaySignedIn: boolean;
  lastOpenedAt: Instant;
}
