// Package fake holds the stand-ins for external services that the dev server and the tests use.
package fake
