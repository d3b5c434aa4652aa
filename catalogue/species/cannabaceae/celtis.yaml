shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: oblique, veins: three, stalk: 0.12, autumn: yellow}
  flower: {color: [green, yellow-green]}
  fruit: {type: berry, cluster: axil, details: stalked}
species:
  - id: 165
    latin: Celtis laevigata
    name: Sugarberry
    other_names: [Sugar hackberry, Southern hackberry, Palo blanco]
    synonyms: [Celtis mississippiensis]
    states: AL AR DC FL GA IL IN KS KY LA MD MO MS NC NM OK SC TN TX VA WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [40, 90], spread: 0.9, details: drooping}
    leaf: {length_in: [2, 6], outline: [lance, ovate], ratio: 2.7, margin: [entire, toothed], tip: taper, color: light, underside: green}
    fruit: {color: [orange, red, red-brown, purple, yellow], size_in: 0.25}
    bark: {type: warty, color: light-gray, twig: red-brown}
    account:
      look_for: Smooth, pale gray bark studded with corky warts, and narrow, long-pointed leaves with few or no teeth.
      description: The hackberry of the South, a broad-crowned tree with slightly drooping branch ends. It shares river bottoms with elm and green ash, and birds sow it along every fence and alley. Mistletoe often shows in its bare winter crown. Hackberry emperor butterflies breed on the leaves and often land on people standing beneath the tree.
      size: Usually 40 to 70 ft tall, reaching 90 ft, with a trunk up to 3 ft thick.
      leaves: Alternate, thin and 2 to 6 in long, more than twice as long as wide, often curving to one side. Three veins start from the uneven base, and both faces are light green.
      flowers: Greenish and easily missed, on the new shoots from March to May.
      fruit: A round, thin-fleshed drupe ¼ in wide, yellowish or orange to dull red or purple in fall, feeding waxwings and robins through winter.
      bark: Beechlike between the warts, which may be scattered or crowded.
      twigs: Thin, shiny and zigzag, with tiny buds pressed flat against them.
      habitat: Floodplains, clay flats, limestone woods and vacant lots.
    similar:
      Celtis occidentalis: Leaves are broader and plainly toothed, and the larger fruit is dark purple.
      Celtis reticulata: A scrubby tree with thick, sandpapery leaves strongly netted beneath.
      Fagus grandifolia: Its gray bark has no warts, and its leaves have straight, parallel veins.
  - id: 166
    latin: Celtis occidentalis
    name: Common hackberry
    other_names: [Hackberry, Northern hackberry, Nettletree]
    states: AL AR CO CT DC DE FL GA IA IL IN KS KY MA MD MI MN MO MS MT NC ND NE NH NJ NM NY OH OK PA RI SC SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: tree, form: vase, height_ft: [30, 100], spread: 0.8}
    leaf: {length_in: [2, 6], outline: [ovate, lance], ratio: 1.7, margin: toothed, tip: taper, color: green, underside: [green, hairy, pale]}
    fruit: {color: [purple, wine, black, orange], size_in: 0.37}
    bark: {type: warty, color: gray, twig: red-brown, relief: coarse}
    account:
      look_for: Gray bark with corky ridges layered like canyon walls, and lopsided, toothed leaves with three main veins.
      description: An elmlike tree that stands up to wind, drought and city soil. Two harmless afflictions help to name it from a distance or in the hand, dense tufts of twigs called witches' brooms and nipple-shaped galls under the leaves. It grows largest in the Ohio and Mississippi valleys and follows streams far out onto the Plains.
      size: Typically 30 to 60 ft tall, up to 100 ft on deep river soil.
      leaves: Alternate, egg-shaped and 2 to 6 in long, with a drawn-out tip and sharp teeth except near the base. They are often rough above and fade to pale yellow.
      flowers: Small, green and without petals, appearing with the unfolding leaves in April or May.
      fruit: Pea-sized, about ⅜ in wide, alone on a slender stalk. It darkens from orange-red to purple and puckers as it hangs into winter.
      bark: Knobby when young, later building narrow ridges whose sides show yearly layers.
      twigs: Slender and reddish brown, bending at each bud, with finely chambered white pith.
      habitat: River terraces, limestone slopes, fencerows and prairie ravines.
    similar:
      Celtis laevigata: Leaves are narrower and nearly toothless, with smaller orange-red fruit.
      Ulmus americana: Leaves are doubly toothed with straight side veins, and the bark lacks warts.
      Celtis tenuifolia: A shrubby plant of dry ledges with smaller, short-pointed, sparsely toothed leaves.
  - id: 167
    latin: Celtis pallida
    name: Desert hackberry
    other_names: [Spiny hackberry, Granjeno]
    synonyms: [Celtis ehrenbergiana]
    states: AZ FL NM TX
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 20], spread: 1.1, density: dense, thorns: always}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.4, 2], outline: [ovate, elliptic], ratio: 1.6, margin: [toothed, entire, scalloped], tip: [round, acute], base: round, color: green, underside: [green, hairy], autumn: null}
    fruit: {color: [orange, yellow, red], size_in: 0.27, details: null}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: Zigzag whitish twigs with straight, often paired thorns, small rough leaves and bright orange berries.
      description: A dense, tangled shrub that holds its leaves except in severe drought or frost. Quail shelter beneath it, and snout butterflies breed on it in such numbers that their flights can cloud South Texas highways.
      size: Most are 3 to 10 ft tall; a few reach 20 ft.
      leaves: Alternate, oval and thickish, up to 2 in long but usually half that, three-veined, with a few blunt teeth or none.
      flowers: Greenish white specks in the leaf angles, in spring and after summer storms.
      fruit: Juicy, shiny and about ¼ in wide, from midsummer to late fall.
      bark: Smooth and gray, without the warts of other hackberries.
      twigs: Rigid, with thorns up to 1 in long.
      habitat: Desert washes, rocky slopes and brushland; very local on shell mounds in southwestern Florida.
    similar:
      Condaliopsis obtusifolia: Its waxy gray twigs end in thorns, and its fruit is blue-black.
      Celtis reticulata: A thornless tree with warty bark and lopsided leaves.
  - id: 168
    latin: Celtis reticulata
    name: Netleaf hackberry
    other_names: [Western hackberry, Canyon hackberry, Palo blanco]
    synonyms: [Celtis laevigata var. reticulata, Celtis douglasii]
    states: AZ CA CO ID KS NM NV OK OR TX UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [8, 50], spread: 1, details: crooked}
    leaf: {length_in: [1, 4], outline: [ovate, lance], ratio: 1.7, margin: [entire, toothed], tip: [acute, taper], color: green, underside: [hairy, green]}
    fruit: {color: [red-brown, orange, red, purple, yellow], size_in: 0.3}
    bark: {type: warty, color: gray, twig: brown}
    account:
      look_for: Stiff, sandpapery, lopsided leaves with a raised net of veins on the underside.
      description: A scraggly, slow-growing tree that is often the only shade in a dry canyon or on a basalt slope. Its limbs twist in all directions, and its leaves are nearly always marked by insect galls. Its roots reach deep into cracks in the rock, so a line of these trees often marks hidden moisture. It ranges from Texas to the Snake and Columbia river canyons, where robins, solitaires and quail depend on the fruit in winter.
      size: From 8 to 35 ft tall, occasionally 50 ft, with a short trunk about 1 ft thick.
      leaves: Alternate, 1 to 4 in long, dull green above and yellower below, smooth-edged or with a few teeth.
      flowers: Minute and green, at the bases of the young leaves from March to May.
      fruit: Yellow or orange to reddish brown or purple, about ⅓ in wide and mostly stone, lasting after leaf fall.
      bark: Gray, developing corky bumps and short vertical ridges.
      twigs: Wiry and downy, frequently bunched into brooms.
      habitat: Washes, river canyons, talus and outcrops in desert and grassland, up to about 6,500 ft.
    similar:
      Celtis laevigata: A taller tree with longer, thinner, smooth leaves.
      Morus microphylla: Its rough leaves are evenly toothed and often lobed, with milky sap.
      Celtis pallida: A thorny shrub with smaller, even-based leaves.
  - id: 169
    latin: Celtis tenuifolia
    name: Dwarf hackberry
    other_names: [Georgia hackberry, Upland hackberry]
    synonyms: [Celtis georgiana, Celtis pumila]
    states: AL AR DC DE FL GA IL IN KS KY LA MD MI MO MS NC NJ OH OK PA SC TN TX VA WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: open, height_ft: [5, 25], spread: 0.9, stems: 2, details: crooked}
    leaf: {length_in: [1, 3], outline: [ovate, triangle], ratio: 1.5, margin: [entire, toothed], tip: [acute, taper], color: green, underside: [hairy, green]}
    fruit: {color: [orange, red, red-brown, purple], size_in: 0.27}
    bark: {type: warty, color: light-gray, twig: red-brown, relief: fine}
    account:
      look_for: A stunted hackberry of dry, rocky places, bearing orange fruit when barely head high.
      description: Easily passed over as a sapling of its larger relatives, this crooked, twiggy plant is full grown at the size of a lilac. It needs sun and dies out as taller trees close over it. Look for it with redcedar and chinkapin oak where the soil thins to bare stone.
      size: Ordinarily 5 to 15 ft tall, at most 25 ft.
      leaves: Alternate, broadly egg-shaped and short-pointed, 1 to 3 in long, untoothed or toothed only above the middle. Those on strong shoots have more teeth.
      flowers: Inconspicuous and yellowish green, opening in April and May.
      fruit: Round, smooth and about ¼ in wide, passing from salmon orange to reddish brown or purplish in fall.
      bark: Light gray, with corky warts mostly low on the trunk.
      twigs: Fine, stiff and interlacing, hairy in their first summer.
      habitat: Limestone glades, shale barrens, granite outcrops, bluffs and Great Lakes dunes.
    similar:
      Celtis occidentalis: A large tree with longer, fully toothed leaves and purple fruit.
      Celtis laevigata: Leaves are more than twice as long as wide, with a long tapering tip.
