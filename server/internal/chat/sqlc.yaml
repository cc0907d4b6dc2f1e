version: "2"
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries.sql
    gen:
      go:
        package: chatdb
        out: chatdb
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
          - { db_type: pg_catalog.interval, go_type: time.Duration }
          - { column: messages.attempt, go_type: int }
          - { column: messages.role, go_type: guixa/server/internal/api.MessageRole }
          - { column: messages.status, go_type: guixa/server/internal/api.MessageStatus }
          - { column: messages.error_code, go_type: guixa/server/internal/api.ErrorCode }
          - { column: messages.cards, go_type: { type: Card, slice: true } }
