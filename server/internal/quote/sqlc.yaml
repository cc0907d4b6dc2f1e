version: "2"
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries.sql
    gen:
      go:
        package: quotedb
        out: quotedb
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, url, vnd]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: github.com/google/uuid.NullUUID }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int8, go_type: int }
          - { column: rate_cards.mode, go_type: guixa/server/internal/api.Mode }
          - { column: quotes.dimensions_cm, go_type: { import: guixa/server/internal/api, type: Dimensions, pointer: true } }
          - { column: quotes.options, go_type: { import: guixa/server/internal/api, type: QuoteOption, slice: true } }
