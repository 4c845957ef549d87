// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds every migration, in the order of its numeric prefix.
//
//go:embed *.sql
var Files embed.FS
