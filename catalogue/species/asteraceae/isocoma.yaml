species:
  - id: 107
    latin: Isocoma menziesii
    name: Coast goldenbush
    other_names: [Menzies' goldenbush, Coastal goldenbush]
    synonyms: [Haplopappus venetus, Isocoma veneta]
    states: CA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 6], spread: 1.3}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.2, 1.75], outline: [oblanceolate, obovate, linear], ratio: 3.8, margin: [toothed, entire, coarse], tip: [acute, round], base: wedge, veins: faint, stalk: 0, color: gray-green, underside: [green, hairy], scent: faint, details: clustered}
    flower: {color: yellow, type: brush, size_in: 0.35, cluster: flat}
    fruit: {type: tuft, color: [tan, white], size_in: 0.3, cluster: flat}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A soft-wooded seaside shrub with small, bunched, toothed leaves and tight clusters of yellow buttons at the stem tips.
      description: This is a variable plant, upright and grayish on inland flats but low and fleshy-leaved on ocean bluffs. It tolerates salt and disturbed soil, and supplies much of the autumn color around southern California lagoons.
      size: Commonly 1 to 4 ft tall, at times 6 ft, or sprawling in the wind.
      leaves: Alternate and up to 1¾ in long, widest near the tip. They may be smooth, sticky or woolly, and some forms lack teeth.
      flowers: Rayless heads about ⅓ in long with green-tipped bracts, from July to November.
      fruit: Silky, ribbed seeds in round, buff-colored puffs.
      bark: Grayish brown on a brittle woody base.
      twigs: Long, pale and little branched below the flowers.
      habitat: Sandy coastal scrub, dunes, marsh borders and vacant land at low elevations.
    similar:
      Hazardia squarrosa: Leaves are stiff, prickly and clasping, and the heads are strung along the stem.
      Baccharis pilularis: Denser and brighter green, with cream or white heads.
