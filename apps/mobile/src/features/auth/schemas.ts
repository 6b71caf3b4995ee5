import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, "Enter your work email.")
    .pipe(z.email("Enter an email like name@company.com.")),
  password: passwordSchema.min(1, "Enter your password, or use a sign-in link."),
});

export const brandSchema = z.object({
  name: z.string().trim().min(1, "Enter your brand’s name.").max(80, "Use at most 80 characters."),
  category: z
    .string()
    .trim()
    .min(1, "Choose or enter a category.")
    .max(60, "Use at most 60 characters."),
});
