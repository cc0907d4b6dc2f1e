// Package api holds the types and routes that are generated from openapi.yaml.
// Services take and return these types, so each resource is declared once.
package api

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
