import type { NativeViews } from "../../types/adapters";
import { TextTimePicker } from "./TextTimePicker";

export const STAND_IN_VIEWS: NativeViews = { SystemTimePicker: TextTimePicker };
