shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: heart, veins: straight, color: green}
  flower: {color: [yellow, tan, red], type: catkin, posture: hanging, details: bare-twig}
  fruit: {type: leafy-husk, color: [brown, green]}
species:
  - id: 141
    latin: Corylus americana
    name: American hazelnut
    other_names: [American hazel, American filbert]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [4, 15], spread: 1.2, stems: 12, density: dense}
    leaf: {length_in: [2.5, 6], outline: [ovate, round, heart], ratio: 1.35, margin: [double, fine], tip: [taper, acute], stalk: 0.14, underside: hairy, autumn: orange}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.1, ratio: 1, cluster: head, count: 3, details: fringed}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Nuts wrapped in ruffled, leafy husks, and young twigs bristling with red, gland-tipped hairs.
      description: A rounded, suckering shrub that once made vast thickets where prairie met forest. Squirrels, chipmunks and jays usually strip the crop before it is fully ripe, and grouse feed on the catkins in winter.
      size: Mostly 4 to 10 ft tall, up to 15 ft, spreading into colonies.
      leaves: Alternate, broadly oval and 2½ to 6 in long, finely double-toothed, a little rough above and soft beneath. Fall brings yellow, orange or dull red.
      flowers: Short-stalked, tan-yellow male catkins 2 to 3 in long open in March or April. The female flower is a bud tipped with crimson threads.
      fruit: A round brown nut ½ in wide between two ragged-edged bracts twice its length, in clusters of two to five by September.
      bark: Gray-brown and smooth, faintly crisscrossed on the oldest stems.
      twigs: Zigzag and light brown, with blunt, rounded buds.
      habitat: Woodland edges, fencerows, oak savannas and open, well-drained woods.
    similar:
      Corylus cornuta: The husk forms a long tube, and the twigs of eastern plants lack gland-tipped bristles.
      Hamamelis virginiana: Leaves have a lopsided base and broad, wavy teeth.
  - id: 142
    latin: Corylus cornuta
    name: Beaked hazelnut
    other_names: [Beaked hazel, California hazelnut, Beaked filbert]
    synonyms: [Corylus californica, Corylus rostrata]
    states: AL CA CO CT DE GA IA ID IL MA MD ME MI MN MT NC ND NH NJ NY OH OR PA RI SC SD TN VA VT WA WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 25], spread: 1, stems: 9}
    leaf: {length_in: [2, 4.5], outline: [ovate, obovate, round], ratio: 1.45, margin: [double, coarse], tip: [taper, acute, round], stalk: 0.13, underside: [hairy, green], autumn: yellow}
    flower: {size_in: 1.8}
    fruit: {size_in: 1.8, ratio: 2.8, cluster: head, count: 2, details: [beaked, hairy]}
    bark: {type: smooth, color: gray-brown, twig: tan}
    caution:
      irritant: The fine, stiff bristles on the husks break off in the skin and itch.
    account:
      look_for: Paired nuts, each sealed in a bristly green husk that narrows to a long spout.
      description: A shade-tolerant shrub that can fill the understory of northern aspen and pine woods. The Pacific form, California hazelnut, grows taller and has rounder, velvety leaves and a shorter beak.
      size: Usually 4 to 12 ft tall; on the West Coast occasionally a many-trunked tree of 25 ft.
      leaves: Alternate, oval and 2 to 4½ in long, jaggedly double-toothed and slightly notched at the base, with down on the veins beneath.
      flowers: Pale yellow, nearly stalkless catkins 1 to 2½ in long and tiny red female tufts appear on bare stems, in January in California and as late as May in the North.
      fruit: A hard-shelled nut ½ in wide, in a flask-shaped husk 1 to 2½ in long, ripe in late summer.
      bark: Light brown to gray and smooth.
      twigs: Slender and zigzag, nearly hairless in the East and fuzzy in the West.
      habitat: Open forests, clearings, roadsides and moist canyon slopes.
    similar:
      Corylus americana: The husk is two open, ruffled bracts, and the leafstalks carry red, sticky bristles.
      Alnus incana: Grows in wet ground and carries small woody cones.
