import { TextField } from "@/components";
import { countCharacters } from "@/lib/text";

const MAX_NOTE_LENGTH = 1000;

export function isNoteTooLong(note: string): boolean {
  return countCharacters(note) > MAX_NOTE_LENGTH;
}

type Props = { label: string; value: string; onChangeText: (note: string) => void };

export function NoteField(props: Props) {
  return (
    <TextField
      hint="Your team sees this. The consumer doesn’t."
      error={
        isNoteTooLong(props.value) ? `Keep the note to ${MAX_NOTE_LENGTH} characters.` : undefined
      }
      placeholder="What did you find, and what happens next?"
      characterLimit={MAX_NOTE_LENGTH}
      multiline
      {...props}
    />
  );
}
