import sqlite from 'node-sqlite3-wasm';
import type { Database, SqlValue } from '../../src/ports/database';

/** Real SQLite, in memory unless given a file. As on a phone, a call runs one statement. */
export class TestDatabase implements Database {
  private readonly connection;

  constructor(file = ':memory:') {
    this.connection = new sqlite.Database(file);
  }

  async run(sql: string, params: readonly SqlValue[] = []) {
    return this.connection.all(sql, [...params]);
  }

  close() {
    this.connection.close();
  }
}
