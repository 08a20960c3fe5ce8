import { conflict } from '@chapter/domain/api/refusal';
import { chunked } from '@chapter/domain/common/lists';
import type { Actor } from '@chapter/domain/members/roles';
import type { Audience } from '@chapter/domain/sync/collection';
import {
  audienceOf,
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type Rows,
} from '@chapter/domain/sync/collections';
import { codecs, toCell, type Cells } from '../db/codec';
import { inserter } from '../db/insert';
import { isUniqueViolation } from '../db/open';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Happenings, Reactions } from './reactions';
import { Reader, type Filter } from './reader';

/** Keeps a statement well within both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 500;

function insertersOf(name: CollectionName) {
  const columns = [...new Set(['chapterId', ...codecs[name].columns])];
  return { add: inserter(name, columns), save: inserter(name, columns, ['chapterId', 'id']) };
}

const inserters = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, insertersOf(name)]),
) as Record<CollectionName, ReturnType<typeof insertersOf>>;

export interface Touch extends Audience {
  collection: CollectionName;
  rowId: string;
  gone: number;
}

/** Changes one chapter's rows inside the write path, noting each change for the phones. */
export class Writer extends Reader {
  readonly touched = new Map<string, Touch>();
  /** Run once this write is durable, and never if it fails. */
  readonly afterCommit: (() => void)[] = [];
  private readonly created = new Map<string, unknown>();

  constructor(
    db: Db,
    chapterId: string,
    viewer: Actor | null,
    /** The time of this write, as ISO text. */
    readonly now: string,
    private readonly reactions: readonly Reactions[],
  ) {
    super(db, chapterId, viewer);
  }

  /** Stores whole rows, new or changed. The chapter is locked, so nothing slips between a read and this. */
  async save<Name extends CollectionName>(name: Name, rows: readonly Rows[Name][]): Promise<void> {
    await inserters[name].save(this.db, rows, { chapterId: this.chapterId });
    this.touch(name, rows, 0);
  }

  /** Stores a row whose id the caller may have chosen, and gives that id. */
  async create<Name extends CollectionName>(name: Name, row: Rows[Name]): Promise<string> {
    try {
      await inserters[name].add(this.db, [row], { chapterId: this.chapterId });
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw conflict('id_taken', `That ${collections[name].noun} already exists`);
    }
    this.touch(name, [row], 0);
    const stored = codecs[name].columns.map((column) => [column, (row as Cells)[column]]);
    this.created.set(`${name}/${row.id}`, Object.fromEntries(stored));
    return row.id;
  }

  /** Most writes answer with the row that they have just made, which needs no reading back. */
  override async find<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Rows[Name] | undefined> {
    const row = this.created.get(`${name}/${id}`) as Rows[Name] | undefined;
    return row && this.maySee(name, row) ? row : super.find(name, id);
  }

  /** Stores one changed field, which for a wide row costs half as much as `save`. */
  async saveField<Name extends CollectionName>(
    name: Name,
    row: Rows[Name],
    field: keyof Rows[Name] & string,
  ): Promise<void> {
    const values = [this.chapterId, row.id, toCell(row[field])];
    await prepared(this.db, `save ${name} ${field}`, values, ([chapterId, id, cell]) =>
      this.anyTable
        .updateTable(name as string)
        .set({ [field]: cell })
        .where('chapterId', '=', chapterId)
        .where('id', '=', id),
    );
    this.touch(name, [row], 0);
  }

  /** Rewrites the matching rows, whoever may see them. Returning the same row leaves it alone. */
  async update<Name extends CollectionName>(
    name: Name,
    filter: Filter<Rows[Name]>,
    edit: (row: Rows[Name]) => Rows[Name],
  ): Promise<void> {
    const edited = (await this.listUnfiltered(name, filter)).flatMap((row) => {
      const next = edit(row);
      return next === row ? [] : [next];
    });
    await this.save(name, edited);
  }

  /** Deletes the matching rows, whoever may see them. */
  async remove<Name extends CollectionName>(name: Name, filter: Filter<Rows[Name]>): Promise<void> {
    const table: string = name;
    const rows = await this.listUnfiltered(name, filter);
    for (const ids of chunked(
      rows.map(({ id }) => id),
      ROWS_PER_STATEMENT,
    )) {
      await this.anyTable
        .deleteFrom(table)
        .where('chapterId', '=', this.chapterId)
        .where('id', 'in', ids)
        .execute();
    }
    this.withdraw(name, rows);
  }

  /** Takes rows off the phones. They stay in the database unless `remove` called this. */
  withdraw<Name extends CollectionName>(name: Name, rows: readonly Rows[Name][]): void {
    this.touch(name, rows, 1);
  }

  /** For PNMs changed by a query on `db`. Everyone sees every PNM, so their ids are enough. */
  notePnmsChanged(pnms: readonly { id: string }[]): void {
    this.touch('pnms', pnms as Rows['pnms'][], 0);
  }

  /** Lets every feature keep its own rows in step with something that happens in this write. */
  async tell<Name extends keyof Happenings>(
    name: Name,
    happening: Happenings[Name],
  ): Promise<void> {
    for (const feature of this.reactions) await feature[name]?.(this, happening);
  }

  /** A time that a phone reports, such as that of an offline tap, kept out of the future. */
  reportedTime(time: string | undefined): string {
    return time && time < this.now ? time : this.now;
  }

  private touch<Name extends CollectionName>(
    collection: Name,
    rows: readonly Rows[Name][],
    gone: number,
  ): void {
    for (const row of rows) {
      this.created.delete(`${collection}/${row.id}`);
      const { group, ownerId } = audienceOf(collection, row);
      this.touched.set(`${collection}/${row.id}`, {
        collection,
        rowId: row.id,
        gone,
        group,
        ownerId,
      });
    }
  }
}
