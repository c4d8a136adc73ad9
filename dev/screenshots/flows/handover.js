const ITEM_LIST_CSV = `No.,Task,Owner,Due
A-1,Fix the stair handrail,Tom Brandt,2031-03-14
A-2,Label the distribution boards,Marek Novak,soon
A-3,,Priya Shah,2031-03-21
`;

export async function captureHandover({
  user,
  captureScreen,
  captureOfflineState,
  captureReadStates,
}) {
  await user.pressButtons('Project options', 'Export project');
  await captureScreen();
  await captureReadStates();
  await captureOfflineState();

  await user.pressButtons('Back', 'Project options', 'Import open items');
  await captureScreen('empty');
  await captureReadStates();
  const file = { name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(ITEM_LIST_CSV) };
  await user.chooseFile('Choose a file', file);
  await user.getControl('Import 2 items').waitFor();
  await captureScreen('default', { maxPageCount: 2 });
  await user.pressButtons('Back');
}
