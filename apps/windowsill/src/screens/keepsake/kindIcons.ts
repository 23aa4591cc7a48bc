import type { EntryKind } from "@windowsill/shared/keepsake";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Flower from "lucide-react-native/icons/flower-2";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MailOpen from "lucide-react-native/icons/mail-open";
import MessageHeart from "lucide-react-native/icons/message-circle-heart";
import Sparkles from "lucide-react-native/icons/sparkles";

export const kindIcons: Record<EntryKind, LucideIcon> = {
  ritual: MessageHeart,
  match: HeartHandshake,
  photo: Camera,
  note: MailOpen,
  bloom: Flower,
  milestone: Sparkles,
};
