species:
  - id: 860
    latin: Vauquelinia californica
    name: Arizona rosewood
    other_names: [Torrey vauquelinia]
    synonyms: [Vauquelinia pauciflora]
    states: AZ NM
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 25], spread: 0.8, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1.5, 4], outline: [lance, linear], ratio: 6, margin: [fine, toothed], tip: acute, base: wedge, stalk: 0.18, color: dark, underside: [white-felt, pale, hairy], details: [glossy, red-stalk]}
    flower: {color: white, type: open, size_in: 0.33, cluster: flat, petals: 5, count: 30}
    fruit: {type: capsule, color: [brown, red-brown], size_in: 0.25, ratio: 1.4, cluster: flat, count: 16, posture: erect, parts: 5, details: hairy}
    bark: {type: scaly, color: dark-gray, inner: red-brown, twig: red-brown}
    account:
      look_for: Long, narrow, leathery leaves with tiny teeth, dark green above and whitish beneath.
      description: A dense evergreen of desert mountains such as the Superstitions, Santa Catalinas and Ajos, growing just above the saguaros. It is named for its hard, red-streaked wood, and is planted in Tucson and Phoenix as a native stand-in for oleander.
      size: Usually 8 to 15 ft tall, sometimes a contorted tree of 25 ft.
      leaves: Alternate, stiff and 1½ to 4 in long but only about ½ in wide, often on reddish stalks.
      flowers: White and ⅓ in across, in flat clusters 2 to 3 in wide at the branch tips in May and June.
      fruit: A downy, woody capsule ¼ in long that splits in five and stays through winter.
      bark: Dark gray to red-brown, in small, shaggy scales.
      twigs: White-woolly at first, later smooth and reddish.
      habitat: Canyon walls and rocky slopes, from about 2,500 to 6,000 ft.
    similar:
      Dodonaea viscosa: Narrow leaves are untoothed, sticky and green on both sides, and the fruit has papery wings.
      Quercus hypoleucoides: Leaves have rolled, mostly toothless edges, and it bears acorns.
