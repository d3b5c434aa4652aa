species:
  - id: 161
    latin: Stenocereus thurberi
    name: Organ pipe cactus
    other_names: [Pitahaya, Pitayo]
    synonyms: [Cereus thurberi, Lemaireocereus thurberi]
    states: AZ
    frequency: occasional
    plant: {habit: [shrub, tree], form: column-cactus, height_ft: [8, 23], spread: 0.75, bare_trunk: 0, stems: 14, thorns: always}
    leaf: {type: spines, color: yellow-green}
    flower: {color: [white, pink, lavender], type: funnel, size_in: 3, petals: 20, eye: cream}
    fruit: {type: berry, color: [red, green], size_in: 2.2, ratio: 1, seed_color: black, details: spiny}
    bark: {type: ribbed, color: green, twig: green, relief: fine, details: thorns}
    account:
      look_for: A cluster of slim, finely ribbed columns curving up from the ground, with no central trunk.
      description: Widespread in northwestern Mexico, this cactus enters the United States mainly in the national monument named for it. Frost sets its limit, and pinched rings on the stems record hard freezes of past winters. Lesser long-nosed bats pollinate it and scatter its seeds.
      size: Usually 8 to 16 ft tall, at times 23 ft, with each stem 5 to 8 in thick.
      leaves: The stems are leafless. Thin brown to gray spines, from ½ to about 2 in long, stand in close-set clusters on 12 to 19 low ribs.
      flowers: White to pale pink funnels about 3 in long, opening after dark near the stem tips from May to July.
      fruit: A red ball about 2 in across, which sheds its spines as it ripens in midsummer.
      bark: Olive or yellowish green skin, woody only at the very bottom.
      twigs: Columns rarely branch unless their tips have been injured.
      habitat: Warm, south-facing rocky slopes and ledges of the Sonoran Desert, from about 1,000 to 3,500 ft.
    similar:
      Carnegiea gigantea: Has one much thicker trunk that branches high above the ground.
