// Package server is the root of the module. It holds the code generation directives.
package server

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
