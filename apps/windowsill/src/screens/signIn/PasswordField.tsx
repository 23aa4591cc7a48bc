import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, type ReactElement, useState } from "react";
import { IconButton } from "../../ui/IconButton";
import { TextField } from "../../ui/TextField";

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? "Hide what I typed" : "Show what I typed"}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
