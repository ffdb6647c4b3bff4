// Command worldtiles writes the low-zoom base tiles that ship in the app. Run it after changing the map's colours.
//
//	go run ./dev/worldtiles ../src/assets/tiles
package main

import (
	"context"
	"errors"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"strconv"

	"dapple.app/server/internal/tiles"
)

const maxZoom = 2

func main() {
	if err := run(context.Background(), os.Args[1:]); err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: worldtiles OUTPUT_DIRECTORY")
	}
	renderer := tiles.NewRenderer()
	for z := range maxZoom + 1 {
		for x := range 1 << z {
			directory := filepath.Join(arguments[0], strconv.Itoa(z), strconv.Itoa(x))
			if err := os.MkdirAll(directory, 0o750); err != nil {
				return err
			}
			for y := range 1 << z {
				encoded, err := renderer.RenderBase(ctx, nil, tiles.Coordinate{Z: z, X: x, Y: y})
				if err != nil {
					return err
				}
				if err := os.WriteFile(filepath.Join(directory, fmt.Sprintf("%d.png", y)), encoded, 0o600); err != nil {
					return err
				}
			}
		}
	}
	return nil
}
