shared:
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, base: oblique}
  flower: {color: [white, cream], type: open, cluster: flat, petals: 5}
  fruit: {type: berry, ratio: 1, cluster: flat}
  bark: {type: lenticelled, color: gray}
species:
  - id: 850
    latin: Sorbus americana
    name: American mountain-ash
    other_names: [American rowan, Roundwood]
    synonyms: [Pyrus americana]
    states: CT GA IL MA MD ME MI MN NC NH NJ NY PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 35], spread: 0.75, stems: 2}
    leaf: {length_in: [6, 12], outline: [lance, oblong], ratio: 4, margin: [toothed, fine], tip: [taper, acute], leaflets: [11, 17], leaflet_in: 3, color: green, underside: [pale, green], autumn: orange, details: red-stalk}
    flower: {size_in: 0.25, count: 60}
    fruit: {color: [red, orange], size_in: 0.24, count: 40}
    bark: {twig: red-brown}
    account:
      look_for: Alternate, feather-like leaves with long-pointed, toothed leaflets, and broad clusters of small orange-red fruit.
      description: A small tree of cold places, from the shores of Lake Superior to the highest summits of the Smokies, where its fruit blazes against dark spruce and fir. It is related to apples, not to the true ashes. Moose browse it heavily, and grouse, thrushes and waxwings finish the crop in winter.
      size: Usually 10 to 25 ft tall, at most 35 ft, and shrubby on exposed ledges.
      leaves: From 6 to 12 in long, with 11 to 17 lance-shaped leaflets, each about four times as long as wide, on an often reddish stalk. They turn gold to orange.
      flowers: Creamy white and ¼ in wide, a hundred or more in a flat head up to 6 in across, from late May to July.
      fruit: Glossy and about ¼ in wide, coloring in late August and hanging on after the leaves fall.
      bark: Thin, gray and smooth with horizontal pores, slightly scaly when old.
      twigs: Stout, ending in a pointed, dark red bud that is gummy and almost hairless.
      habitat: Rocky ridges, swamp borders and openings in northern and high-elevation forest.
    similar:
      Sorbus decora: Leaflets are shorter, blunter and bluish, and the fruit is larger.
      Rhus typhina: Has velvety twigs, milky sap and upright cones of fuzzy fruit.
      Toxicodendron vernix: Poison sumac has untoothed leaflets and drooping whitish berries. Do not touch it.
  - id: 851
    latin: Sorbus decora
    name: Showy mountain-ash
    other_names: [Northern mountain-ash, Dogberry]
    synonyms: [Pyrus decora]
    states: CT IA IL IN MA ME MI MN NH NY OH PA VT WI
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 45], spread: 0.7}
    leaf: {length_in: [5, 10], outline: [oblong, elliptic], ratio: 2.8, margin: [toothed, fine], tip: [acute, round], leaflets: [11, 17], leaflet_in: 2.3, color: blue-green, underside: [pale, hairy], autumn: orange, details: red-stalk}
    flower: {size_in: 0.4, count: 50}
    fruit: {color: red, size_in: 0.38, count: 28}
    bark: {twig: gray-brown}
    account:
      look_for: Blue-green, oblong, short-pointed leaflets and heavy clusters of scarlet fruit on a small northern tree.
      description: The more northerly of the two eastern mountain-ashes is at its best on the rocky coast of Lake Superior. It flowers about a week later than its relative. European rowan, which escapes from towns, differs from both in having white-woolly buds that are not sticky.
      size: About 15 to 30 ft tall, rarely 45 ft.
      leaves: Alternate and 5 to 10 in long, with 11 to 17 firm, toothed leaflets under three times as long as wide.
      flowers: White and ⅜ in across, with round petals, in wide, rather open heads in June and July.
      fruit: Shiny and about ⅜ in thick, weighing down the branch tips from September into winter.
      bark: Smooth and gray, with dash-like pores, roughening slightly in age.
      twigs: Thick, with sticky, blackish red buds fringed by rusty hairs.
      habitat: Lakeshores, cliffs, cool woods and subalpine slopes.
    similar:
      Sorbus americana: Leaflets are narrow and long-tapered, and the fruit is only ¼ in wide.
      Sambucus racemosa: Leaves are opposite, with 5 or 7 leaflets.
      Toxicodendron vernix: Poison sumac has smooth-edged leaflets and loose strings of ivory fruit. Do not touch it.
  - id: 852
    latin: Sorbus scopulina
    name: Greene's mountain-ash
    other_names: [Cascade mountain-ash, Rocky Mountain ash, Western mountain-ash]
    synonyms: [Sorbus dumosa, Sorbus cascadensis]
    states: AZ CA CO ID MT ND NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 16], spread: 1, stems: 7}
    leaf: {length_in: [4, 9], outline: [lance, oblong], ratio: 3, margin: [fine, toothed], tip: [acute, taper], leaflets: [9, 15], leaflet_in: 2, color: dark, underside: [green, pale], autumn: orange, details: glossy}
    flower: {size_in: 0.4, count: 55}
    fruit: {color: [orange, red], size_in: 0.35, count: 30}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Shiny, pointed leaflets toothed along nearly their whole length, with glossy orange fruit in dense clusters.
      description: The widespread mountain-ash of the western ranges is a many-stemmed shrub whose limber trunks sweep downhill under the snow and then curve up. In September its orange foliage and fruit light up avalanche chutes, drawing grosbeaks, grouse and bears.
      size: Commonly 3 to 12 ft tall, now and then 16 ft.
      leaves: Alternate and 4 to 9 in long, divided into 9 to 15 narrow, deep green leaflets that are hairless or nearly so.
      flowers: White and about ⅜ in wide, 70 or more in a flat-topped head, from May to July.
      fruit: Round, ⅓ in across and orange to scarlet, without any waxy coating.
      bark: Yellowish to grayish brown, thin and marked with pale pores.
      twigs: Sturdy, with whitish hairs on the new growth and glossy, sticky buds.
      habitat: Moist slopes, streamsides and conifer forest openings, up to about 10,000 ft.
    similar:
      Sorbus sitchensis: Leaflets are dull, round-tipped and toothed mainly on the outer half.
      Sambucus racemosa: Has opposite leaves and smaller berries in domed or conical clusters.
  - id: 853
    latin: Sorbus sitchensis
    name: Sitka mountain-ash
    other_names: [Western mountain-ash]
    synonyms: [Pyrus sitchensis, Sorbus occidentalis]
    states: CA ID MT OR WA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1.1}
    leaf: {length_in: [4, 8], outline: [oblong, elliptic], ratio: 2.3, margin: [toothed, coarse, entire], tip: round, leaflets: [7, 11], leaflet_in: 1.6, color: blue-green, underside: [pale, rusty], autumn: red, details: red-stalk}
    flower: {size_in: 0.35, count: 35}
    fruit: {color: [red, pink], size_in: 0.42, count: 16, details: bloom}
    bark: {twig: red-brown}
    account:
      look_for: Dull, bluish, round-tipped leaflets with no teeth near the base, and pinkish red fruit with a waxy film.
      description: A shrub of the snowy high country, fringing clumps of mountain hemlock and subalpine fir at places like Mount Rainier. In the Cascades many plants have leaflets with almost no teeth at all.
      size: Mostly 3 to 10 ft tall, seldom 15 ft.
      leaves: Alternate and 4 to 8 in long, with 7 to 11 oblong leaflets that turn yellow and red.
      flowers: White and ⅓ in wide, in rounded clusters 2 to 4 in across, soon after snowmelt in June or July.
      fruit: Nearly ½ in long, ripening in late summer and outlasting the leaves.
      bark: Smooth and gray to reddish gray.
      twigs: Tipped by dry, not sticky, buds with rust-colored hairs.
      habitat: Meadow edges, talus and open forest near timberline, up to about 10,000 ft and down to sea level in the north.
    similar:
      Sorbus scopulina: Leaflets are glossy, pointed and toothed to the base, and the fruit is shiny orange.
