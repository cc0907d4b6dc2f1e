// Package migrations embeds the schema. Migrations run forward only; a released file is never edited.
package migrations

import "embed"

// Files holds the migrations, named <version>_<title>.up.sql as golang-migrate requires.
//
//go:embed *.up.sql
var Files embed.FS
