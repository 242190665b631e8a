import { renderImageUri } from '@/dev/library/renderAsset';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { AccessAnswer } from '@/test/fakes/FakeAccessService';
import type { FakePhotoLibrary } from '@/test/fakes/FakePhotoLibrary';
import type { PromptResult } from '@/types/services.types';
import { createElement, showDialog } from './showDialog';

const THUMBNAIL_PIXEL_SIZE = 240;
const MAX_PICKER_ASSET_COUNT = 120;
const MAX_PREVIEW_ASSET_COUNT = 3;
const ACCESS_BUTTONS: Record<string, AccessAnswer> = {
  'Allow full access': 'full',
  'Select items': 'limited',
  "Don't allow": 'denied',
};

function createThumbnail(asset: FakeAsset): HTMLImageElement {
  const src = renderImageUri(asset, THUMBNAIL_PIXEL_SIZE);
  return createElement('img', { src, alt: '', onload: () => URL.revokeObjectURL(src) });
}

function createPreview(library: FakePhotoLibrary, assetIds: string[]): HTMLElement {
  const assets = assetIds
    .slice(0, MAX_PREVIEW_ASSET_COUNT)
    .flatMap((assetId) => library.assets.get(assetId) ?? library.trash.get(assetId)?.asset ?? []);
  return createElement('div', { className: 'system-preview' }, assets.map(createThumbnail));
}

function showConfirmation(library: FakePhotoLibrary, action: string, assetIds: string[]): Promise<PromptResult> {
  return showDialog<PromptResult>({
    title: `Allow Rollsift to ${action} ${assetIds.length === 1 ? 'this item' : `${assetIds.length} items`}?`,
    content: createPreview(library, assetIds),
    buttons: { Allow: 'confirmed', "Don't allow": 'cancelled' },
  });
}

async function showPicker(library: FakePhotoLibrary): Promise<string[] | null> {
  const selectedAssetIds = new Set(library.selectedAssetIds);
  const cells = [...library.assets.values()].slice(0, MAX_PICKER_ASSET_COUNT).map((asset) => {
    const checkbox = createElement('input', { type: 'checkbox', ariaLabel: asset.fileName });
    checkbox.checked = selectedAssetIds.has(asset.id);
    checkbox.onchange = () => {
      if (checkbox.checked) selectedAssetIds.add(asset.id);
      else selectedAssetIds.delete(asset.id);
    };
    return createElement('label', {}, [createThumbnail(asset), checkbox]);
  });

  const isConfirmed = await showDialog({
    title: 'Select items for Rollsift',
    content: createElement('div', { className: 'system-picker' }, cells),
    buttons: { Done: true, Cancel: false },
    isSheet: true,
  });
  return isConfirmed ? [...selectedAssetIds] : null;
}

async function showSettings({ library, network, system }: FakeServices): Promise<void> {
  system.setForeground(false);
  const networkLabel = network.isConnected ? 'Go offline' : 'Go online';
  const answer = await showDialog<AccessAnswer | 'toggleNetwork' | null>({
    title: 'System settings',
    message: `Photo access for Rollsift: ${library.access.state}`,
    buttons: { ...ACCESS_BUTTONS, [networkLabel]: 'toggleNetwork', Cancel: null },
    isSheet: true,
  });

  if (answer === 'toggleNetwork') network.setOnline(!network.isConnected);
  else if (answer) library.setAccess(answer);
  const selectedAssetIds = answer === 'limited' ? await showPicker(library) : null;
  if (selectedAssetIds) library.setSelection(selectedAssetIds);
  system.setForeground(true);
}

function showShareSheet(library: FakePhotoLibrary, assetId: string): Promise<void> {
  return showDialog({
    title: 'Share',
    message: library.getAccessibleAsset(assetId).fileName,
    content: createPreview(library, [assetId]),
    // Neither platform tells an app whether the user shared or cancelled.
    buttons: { 'Save to Files': undefined, Cancel: undefined },
    isSheet: true,
  });
}

/** Makes each prompt of the fakes ask the user. */
export function connectPrompts(services: FakeServices): void {
  const { access, library, mediaLibrary, share, system, trash } = services;
  access.accessPrompt.handler = () =>
    showDialog({ title: 'Allow Rollsift to access your photos and videos?', buttons: ACCESS_BUTTONS });
  access.selectionPicker.handler = () => showPicker(library);
  mediaLibrary.deletePrompt.handler = (assetIds) => showConfirmation(library, 'delete', assetIds);
  mediaLibrary.favoritePrompt.handler = (assetId) => showConfirmation(library, 'modify', [assetId]);
  share.shareSheet.handler = (file) => showShareSheet(library, file.assetId);
  system.settingsPage.handler = () => showSettings(services);
  if (trash) {
    trash.restorePrompt.handler = (assetIds) => showConfirmation(library, 'restore', assetIds);
    trash.deletePrompt.handler = (assetIds) => showConfirmation(library, 'permanently delete', assetIds);
  }
}
