species:
  - id: 801
    latin: Oemleria cerasiformis
    name: Osoberry
    other_names: [Indian plum, Oso berry]
    synonyms: [Osmaronia cerasiformis, Nuttallia cerasiformis]
    states: CA OR WA
    frequency: common
    caution:
      poison: The pits contain compounds that release cyanide.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 20], spread: 0.8, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [2, 5], outline: [oblanceolate, elliptic, oblong], ratio: 2.9, margin: [entire, wavy], tip: [acute, round], base: wedge, veins: looping, stalk: 0.1, color: light, underside: [pale, hairy], autumn: yellow, scent: faint}
    flower: {color: [white], type: bell, size_in: 0.4, cluster: raceme, petals: 5, count: 8, posture: hanging, details: bare-twig}
    fruit: {type: berry, color: [blue, black, orange, purple], size_in: 0.42, ratio: 1.35, cluster: raceme, count: 5, posture: hanging, stalk_color: red, details: bloom}
    bark: {type: lenticelled, color: gray-brown, twig: purple}
    account:
      look_for: Dangling white flowers beneath upright tufts of lime-green new leaves, in woods that are otherwise still bare.
      description: The first native shrub to wake in the lowland Northwest, often by February. It is early in everything, with ripe fruit in June and scattered yellow leaves by midsummer. Males and females are separate plants.
      size: A loose, suckering clump 5 to 15 ft tall, rarely 20 ft.
      leaves: Alternate, thin, untoothed and 2 to 5 in long, pale beneath, with a cucumber-like smell.
      flowers: Greenish white bells about ⅜ in wide, in short, drooping chains from February to April.
      fruit: Like tiny plums under ½ in long, changing from peach to blue-black on red stalks.
      bark: Smooth and purplish gray-brown, with scattered pores.
      twigs: Slender, with orange dots and pith divided into small chambers.
      habitat: Moist open woods, stream banks and canyons west of the Cascade and Sierra crests.
    similar:
      Prunus emarginata: Leaves are finely toothed, and the cherries are bright red.
      Frangula purshiana: Broader leaves are ribbed with many straight, parallel veins.
