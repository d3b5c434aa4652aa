species:
  - id: 563
    latin: Condea emoryi
    name: Desert lavender
    other_names: [Bee sage]
    synonyms: [Hyptis emoryi]
    states: AZ CA NV
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 12], spread: 0.8}
    leaf: {type: simple, arrangement: opposite, persistence: [evergreen, deciduous], length_in: [0.3, 1.5], outline: [ovate, round], ratio: 1.35, margin: [scalloped, toothed], tip: [round, acute], base: round, stalk: 0.3, color: silver, underside: white-felt, scent: strong}
    flower: {color: [lavender, purple, blue], type: lipped, size_in: 0.2, cluster: axil}
    fruit: {type: nutlets, color: [brown, gray], size_in: 0.08, cluster: axil, details: [hairy, calyx]}
    bark: {color: light-gray, twig: white}
    account:
      look_for: A tall, ash-gray shrub of desert washes, with woolly scalloped leaves that smell of lavender.
      description: It is often heard before it is noticed, since bees work the little flowers nearly all year. Leaves formed in dry weather are small and white, those after rain larger and greener. Frost limits it to warm slopes and canyons.
      size: Usually 3 to 8 ft tall, occasionally 12 ft, with many straight stems.
      leaves: Opposite, oval and about ⅓ to 1½ in long, densely coated with branched hairs.
      flowers: Violet, two-lipped and under ¼ in long, peeping from woolly clusters along the upper stems, chiefly from January to May.
      fruit: Up to four tiny nutlets inside a fuzzy gray cup.
      bark: Pale gray, becoming slightly stringy.
      twigs: Slender, paired and white-felted.
      habitat: Gravelly washes and rocky hillsides, mostly below 3,300 ft.
    similar:
      Aloysia wrightii: Leaves are green and wrinkled above, with slim spikes of white flowers.
      Salvia dorrii: Much lower, with untoothed leaves and showy blue flower balls.
