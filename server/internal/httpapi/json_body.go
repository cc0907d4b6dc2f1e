package httpapi

import (
	"encoding/json"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/unicode/norm"
)

// normalizeJSON returns body as both the schema validator and the handler must read it, or unchanged when it is not JSON.
//
//   - It has only the properties that schema names. encoding/json ignores case, so "Packages" would otherwise
//     set a field that the validator never checked.
//   - A null property is absent.
//   - Strings are in NFC, so that maxLength does not count diacritics.
func normalizeJSON(body []byte, schema *openapi3.Schema) ([]byte, error) {
	var document any
	if json.Unmarshal(body, &document) != nil {
		return body, nil //nolint:nilerr // The validator reports it, unless the body is optional and empty.
	}
	return json.Marshal(normalizeValue(document, schema))
}

func normalizeValue(value any, schema *openapi3.Schema) any {
	switch value := value.(type) {
	case string:
		return norm.NFC.String(value)
	case []any:
		if schema.Items != nil {
			for index, item := range value {
				value[index] = normalizeValue(item, schema.Items.Value)
			}
		}
	case map[string]any:
		for name, property := range value {
			if propertySchema := findProperty(schema, name); propertySchema == nil || property == nil {
				delete(value, name)
			} else {
				value[name] = normalizeValue(property, propertySchema)
			}
		}
	}
	return value
}

// findProperty returns nil when neither schema nor a schema that it is composed of has the property.
func findProperty(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property := schema.Properties[name]; property != nil {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}
