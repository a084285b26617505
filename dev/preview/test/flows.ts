/** Starts on Child setup. */
export async function addChild(preview, name) {
  await preview.typeText("Child's name", name);
  await preview.pressButton('Save');
}

export async function openFromMore(preview, rowName) {
  await preview.pressControl('tab', 'More');
  await preview.pressButton(rowName);
}
