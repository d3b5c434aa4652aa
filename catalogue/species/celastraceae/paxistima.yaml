species:
  - id: 188
    latin: Paxistima myrsinites
    name: Oregon boxwood
    other_names: [Mountain lover, Oregon boxleaf, Falsebox]
    synonyms: [Pachystima myrsinites, Pachistima myrsinites]
    states: AZ CA CO ID MT NM OR TX UT WA WY
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [0.7, 3], spread: 1.8, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [0.4, 1.3], outline: [elliptic, oblanceolate, ovate], ratio: 2.1, margin: [fine, toothed], tip: [round, acute], base: wedge, veins: faint, stalk: 0.06, color: dark, underside: [green, pale], details: glossy}
    flower: {color: [wine, red, green]}
    fruit: {type: capsule, color: [green, brown, white], size_in: 0.22, ratio: 1.6, cluster: axil, parts: 2}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: A low evergreen with small, glossy, toothed leaves in neat pairs on the floor of a mountain forest.
      description: This tidy, boxwoodlike shrub spends winter flattened under snow and emerges as green as it went in. Its trailing branches root into loose patches that are browsed by deer, elk and moose.
      size: From 8 in to 3 ft tall, lowest in the Rockies.
      leaves: Opposite, leathery and nearly stalkless, about ½ to 1¼ in long, toothed mainly toward the tip.
      flowers: Brick red to maroon crosses only ⅛ in wide, hidden at the leaf bases from April to July.
      fruit: An oval capsule under ¼ in long, holding one or two dark seeds in a thin white wrapper.
      bark: Reddish brown to gray and finely ridged.
      twigs: Wiry, hairless and four-angled.
      habitat: Conifer and aspen woods and rocky openings, from sea level in the Northwest to over 10,000 ft farther south.
    similar:
      Arctostaphylos uva-ursi: Leaves are alternate and untoothed, with red berries.
      Vaccinium ovatum: A taller shrub with alternate leaves, pink bells and black berries.
