import { type } from 'arktype';
import type { Edit, EditSummary } from '../../domain/library/edit';
import { recipeSchema } from '../../domain/recipe/schema';
import type { Row, SqlValue } from '../../ports/database';

export const storedRecipe = type('string.json.parse').to(recipeSchema);

const editRow = type({
  id: 'string',
  name: 'string',
  photoHash: 'string.hex',
  width: 'number.integer > 0',
  height: 'number.integer > 0',
  hasAlpha: '0 | 1',
  assetId: 'string | null',
  installId: 'string',
  seriesId: 'string | null',
  position: 'number',
  createdAt: 'number.epoch',
  updatedAt: 'number.epoch',
  shape: 'number > 0',
  revision: 'number',
  thumbnail: 'string | null',
  thumbnailRevision: 'number | null',
});

export const editColumns = editRow.props.map(({ key }) => key);

/** Keeps a damaged row in sight, where it can say what is wrong and be deleted. */
const damagedEdit: Omit<EditSummary, 'id'> = {
  name: 'Damaged edit',
  photo: { hash: '', size: { width: 1, height: 1 }, hasAlpha: false },
  assetId: null,
  installId: '',
  seriesId: null,
  position: 0,
  createdAt: 0,
  updatedAt: 0,
  shape: 1,
  revision: 0,
  thumbnail: null,
  thumbnailRevision: null,
};

export function summaryOf(row: Row): EditSummary {
  if (!editRow.allows(row)) return { ...damagedEdit, id: String(row.id) };
  const { photoHash, width, height, hasAlpha, ...rest } = row;
  return { ...rest, photo: { hash: photoHash, size: { width, height }, hasAlpha: hasAlpha === 1 } };
}

/** Null when the row or its recipe is damaged. */
export function editOf({ recipe: text, ...row }: Row): Edit | null {
  const recipe = storedRecipe(text);
  return recipe instanceof type.errors || !editRow.allows(row)
    ? null
    : { ...summaryOf(row), recipe };
}

/** In the order of `editColumns`. */
export function columnValuesOf({ photo, ...rest }: EditSummary): SqlValue[] {
  const row = { ...rest, ...photo.size, photoHash: photo.hash, hasAlpha: Number(photo.hasAlpha) };
  return editColumns.map((column) => row[column]);
}
