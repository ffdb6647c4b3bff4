package places

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/geo"
)

const selectedColumns = "kind, name, category, street, house_number, postcode, city, district, lat, lng, prominence"

// maxReverseDistanceM is how far a result may be from the point that it describes.
const maxReverseDistanceM = 300

// Store searches the places of all imported regions.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store that reads through pool.
func NewStore(pool *pgxpool.Pool) *Store { return &Store{pool: pool} }

// ReverseGeocode returns the address, named place or street nearest to position, or no place if none is near.
func (s *Store) ReverseGeocode(ctx context.Context, position geo.LatLng) ([]Place, error) {
	return s.queryPlaces(ctx, `
		SELECT `+selectedColumns+` FROM places
		WHERE position <@ circle($1::point, $2::float8) AND (kind IN ('address', 'street') OR kind = 'poi' AND name <> '')
		ORDER BY position <-> $1::point, kind = 'poi' DESC, kind = 'address' DESC, category DESC, name LIMIT 1`,
		projectToMercator(position), maxReverseDistanceM/getMercatorUnitM(position))
}

func (s *Store) queryPlaces(ctx context.Context, sql string, arguments ...any) ([]Place, error) {
	// A generic plan cannot know how selective a tsquery is, so the statement is planned for each execution.
	rows, err := s.pool.Query(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
	if err != nil {
		return nil, fmt.Errorf("query places: %w", err)
	}
	found, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (p Place, err error) {
		err = row.Scan(&p.Kind, &p.Name, &p.Category, &p.Street, &p.HouseNumber, &p.Postcode, &p.City, &p.District,
			&p.Position.Lat, &p.Position.Lng, &p.Prominence)
		return p, err
	})
	if err != nil {
		return nil, fmt.Errorf("read places: %w", err)
	}
	return found, nil
}
