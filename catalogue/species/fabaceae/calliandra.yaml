species:
  - id: 357
    latin: Calliandra eriophylla
    name: Fairy duster
    other_names: [Pink fairyduster, False mesquite, Mesquitilla]
    synonyms: [Calliandra conferta]
    states: AZ CA NM TX
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [0.7, 4], spread: 1.5, density: sparse}
    leaf: {type: bipinnate, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.5, 1.5], outline: oblong, ratio: 3, margin: entire, tip: [round, acute], veins: faint, pinnae: [2, 8], leaflets: [10, 24], leaflet_in: 0.13, color: green, underside: hairy}
    flower: {color: [pink, white, red], type: brush, size_in: 1.5, details: long-stamens}
    fruit: {type: pod, color: [brown, tan], size_in: 2.2, ratio: 8, posture: erect, details: hairy}
    bark: {color: light-gray, twig: gray}
    account:
      look_for: A low, thornless shrub with miniature ferny leaves and wispy pink puffs in early spring.
      description: Fairy duster looks like a dwarf mesquite until it blooms. Deer browse it heavily, and it creeps underground to form patches that hold soil on steep slopes. The leaves fold or drop in drought and cold.
      size: Usually 8 in to 3 ft tall, rarely 4 ft, and wider than high.
      leaves: Alternate and twice divided, up to 1½ in long, with 1 to 4 pairs of branches lined by leaflets about ⅛ in long.
      flowers: Loose tufts of long stamens, about 1½ in across, white at the base and rose toward the tips, mostly from February to April.
      fruit: An upright, velvety, thick-rimmed pod about 2 in long. It springs open from the top, and the curled halves stay on the plant.
      bark: Pale gray and smooth.
      twigs: Stiff, downy when young and wholly unarmed.
      habitat: Rocky hillsides, wash banks and desert grassland below about 5,000 ft.
    similar:
      Mimosa aculeaticarpa: Has hooked prickles and small, tight flower balls.
