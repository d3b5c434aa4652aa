species:
  - id: 156
    latin: Carnegiea gigantea
    name: Saguaro
    other_names: [Giant cactus, Sahuaro]
    synonyms: [Cereus giganteus]
    states: AZ CA
    frequency: common
    plant: {habit: tree, form: column-cactus, height_ft: [15, 50], spread: 0.35, bare_trunk: 0.35, stems: 1, thorns: always}
    leaf: {type: spines, color: green}
    flower: {color: [white, cream], type: funnel, size_in: 4, petals: 20, eye: yellow, posture: erect}
    fruit: {type: berry, color: [red, green], size_in: 2.5, ratio: 1.7, posture: erect, seed_color: black}
    bark: {type: ribbed, color: green, twig: green, relief: coarse, details: thorns}
    account:
      look_for: A single huge, pleated green column, with arms that bend upward from well above the ground.
      description: The largest cactus in the country starts life in the shade of a paloverde or other nurse plant and may live 150 years or more. Its pleats expand as it stores rainwater. Gila woodpeckers and gilded flickers dig nest holes that elf owls later take over.
      size: Mature plants are 15 to 40 ft tall, a few 50 ft, and 1 to 2½ ft thick.
      leaves: None. Clusters of stout gray spines up to 2 in or more long line the 12 to 30 ribs.
      flowers: Waxy white funnels about 4 in long and 3 in wide crown the stems in May and June. Each opens at night and closes the next afternoon.
      fruit: Egg-shaped, 2 to 3 in long, peeling open in early summer to show a scarlet lining and tiny black seeds.
      bark: Smooth, waxy green skin that turns gray and corky at the base.
      twigs: Arms seldom appear before a plant is 50 to 75 years old.
      habitat: Rocky foothills and gravel slopes of the Sonoran Desert below about 4,500 ft, barely crossing the Colorado River into California.
    similar:
      Stenocereus thurberi: Many slimmer columns rise together from ground level.
