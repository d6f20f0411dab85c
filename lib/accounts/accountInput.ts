import { z } from "zod";
import { MAX_USERNAME_LENGTH, MIN_PASSWORD_LENGTH } from "../../constants/limits";
import { countCharacters } from "../text";
import { withMessage } from "../validation";

const newPasswordSchema = z
  .object({
    password: z
      .string()
      .refine(
        (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
        withMessage("accounts.errors.passwordTooShort"),
      ),
    passwordConfirmation: z.string(),
  })
  .refine(
    (input) => input.password === input.passwordConfirmation,
    withMessage("accounts.errors.passwordMismatch", "passwordConfirmation"),
  );

export const currentPasswordSchema = z.object({
  currentPassword: z.string().min(1, withMessage("accounts.errors.passwordRequired")),
});

export const signInSchema = currentPasswordSchema.extend({ shouldStaySignedIn: z.boolean() });

export const createAccountSchema = newPasswordSchema.safeExtend({
  username: z
    .string()
    .trim()
    .min(1, withMessage("accounts.errors.usernameRequired"))
    .refine(
      (username) => countCharacters(username) <= MAX_USERNAME_LENGTH,
      withMessage("accounts.errors.usernameTooLong"),
    ),
});

export const changePasswordSchema = newPasswordSchema.safeExtend(currentPasswordSchema.shape);

export const resetPasswordSchema = newPasswordSchema.safeExtend({
  recoveryCode: z.string().trim().min(1, withMessage("accounts.errors.recoveryCodeRequired")),
});

export type SignInInput = z.infer<typeof signInSchema>;
export type CreateAccountInput = z.infer<typeof createAccountSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
