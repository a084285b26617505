export function ChangeAvatarButton(): null {
  return null;
}
