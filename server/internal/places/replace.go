package places

import (
	"context"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"dapple.app/server/internal/region"
)

// contextMarker prefixes the terms that say where a place is, to keep them apart from the terms of its name.
const contextMarker = "@"

var placeColumns = []string{
	"region_id", "kind", "name", "category", "street", "house_number", "postcode", "city", "district", "lat", "lng",
	"position", "street_key", "min_number", "max_number", "word_count", "terms", "prominence",
}

// Replace makes source the places of the region with regionID, inside the transaction of an import.
func Replace(ctx context.Context, tx pgx.Tx, regionID int64, source []region.Place) error {
	for _, table := range []string{"places", "place_terms"} {
		if _, err := tx.Exec(ctx, "DELETE FROM "+table+" WHERE region_id = $1", regionID); err != nil {
			return fmt.Errorf("delete from %s: %w", table, err)
		}
	}
	encoder := &rowEncoder{regionID: regionID, streets: map[string]*streetSummary{}, vocabulary: map[string]bool{}}
	rows := encoder.prepareRows(source)
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"places"}, placeColumns, pgx.CopyFromSlice(len(rows), func(index int) ([]any, error) {
		return encoder.encodeRow(rows[index]), nil
	}))
	if err != nil {
		return fmt.Errorf("copy places: %w", err)
	}
	terms := slices.Sorted(maps.Keys(encoder.vocabulary))
	if _, err := tx.Exec(ctx, "INSERT INTO place_terms SELECT $1, unnest($2::text[])", regionID, terms); err != nil {
		return fmt.Errorf("insert place terms: %w", err)
	}
	// The first searches would otherwise be planned for the table as it was before the import.
	if _, err := tx.Exec(ctx, "ANALYZE places, place_terms"); err != nil {
		return fmt.Errorf("analyze places: %w", err)
	}
	return nil
}

// streetSummary is what the addresses of all streets with one key have in common.
type streetSummary struct {
	hasRow bool
	// localities holds the postcodes, cities and districts of the addresses.
	localities map[string]bool
}

type rowEncoder struct {
	regionID   int64
	streetKeys map[string]string
	streets    map[string]*streetSummary
	vocabulary map[string]bool
}

// prepareRows adds a street for the addresses whose street is not mapped, since a search reaches addresses through
// their street. It puts the searchable rows first, so that they share few pages.
func (e *rowEncoder) prepareRows(source []region.Place) []*region.Place {
	e.streetKeys = map[string]string{}
	var searchable, addresses []*region.Place
	for index := range source {
		place := &source[index]
		street := e.getStreet(place.Street)
		if place.Kind == region.PlaceAddress {
			addresses = append(addresses, place)
			street.localities[place.Postcode], street.localities[place.City], street.localities[place.District] = true, true, true
		} else {
			searchable = append(searchable, place)
			street.hasRow = street.hasRow || place.Kind == region.PlaceStreet
		}
	}
	for _, address := range addresses {
		if street := e.getStreet(address.Street); !street.hasRow {
			street.hasRow = true
			row := *address
			row.Kind, row.Name, row.HouseNumber = region.PlaceStreet, address.Street, ""
			searchable = append(searchable, &row)
		}
	}
	return append(searchable, addresses...)
}

func (e *rowEncoder) getStreet(name string) *streetSummary {
	key, isKnown := e.streetKeys[name]
	if !isKnown {
		key = createStreetKey(name)
		e.streetKeys[name] = key
	}
	if e.streets[key] == nil {
		e.streets[key] = &streetSummary{localities: map[string]bool{}}
	}
	return e.streets[key]
}

func (e *rowEncoder) encodeRow(place *region.Place) []any {
	var minNumber, maxNumber, wordCount, terms any
	if place.Kind == region.PlaceAddress {
		minNumber, maxNumber = parseNumberRange(place.HouseNumber)
	} else if words := splitWords(tokenize(place.Name)); len(words) > 0 {
		wordCount, terms = len(words), e.encodeTerms(place)
	}
	return []any{
		e.regionID, string(place.Kind), place.Name, string(categoriesByTag[place.Category]), place.Street, place.HouseNumber,
		place.Postcode, place.City, place.District, place.Position.Lat, place.Position.Lng, projectToMercator(place.Position),
		e.streetKeys[place.Street], minNumber, maxNumber, wordCount, terms, place.Prominence,
	}
}

func (e *rowEncoder) encodeTerms(place *region.Place) pgtype.TSVector {
	contextTexts := []string{place.Postcode, place.City, place.District}
	if place.Kind == region.PlaceStreet {
		contextTexts = slices.AppendSeq(contextTexts, maps.Keys(e.getStreet(place.Street).localities))
	} else {
		contextTexts = append(contextTexts, place.Street, place.HouseNumber)
	}
	vector := pgtype.TSVector{Valid: true}
	for marker, terms := range map[string][]string{"": listTerms(place.Name), contextMarker: listTerms(contextTexts...)} {
		for _, term := range terms {
			e.vocabulary[term] = true
			vector.Lexemes = append(vector.Lexemes, pgtype.TSVectorLexeme{Word: marker + term})
		}
	}
	slices.SortFunc(vector.Lexemes, func(a, b pgtype.TSVectorLexeme) int { return strings.Compare(a.Word, b.Word) })
	return vector
}

var numberRangePattern = regexp.MustCompile(`(\d{1,6})\s*[a-zA-Z]?(?:\s*[-–;,/]\s*(\d{1,6}))*`)

// parseNumberRange returns the first and last number in a house number such as "12a", "12-14" or "12;14;16".
func parseNumberRange(houseNumber string) (minNumber, maxNumber int) {
	match := numberRangePattern.FindStringSubmatch(houseNumber)
	if match == nil {
		return 0, 0
	}
	minNumber, _ = strconv.Atoi(match[1])
	maxNumber, _ = strconv.Atoi(match[2]) // 0 when there is no second number.
	return minNumber, max(minNumber, maxNumber)
}
