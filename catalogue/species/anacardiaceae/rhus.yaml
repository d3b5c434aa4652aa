shared:
  leaf: {arrangement: alternate, persistence: deciduous}
  fruit: {type: berry, also: dry, color: red, details: hairy}
species:
  - id: 16
    latin: Rhus aromatica
    name: Fragrant sumac
    other_names: [Aromatic sumac, Polecat bush]
    synonyms: [Rhus canadensis]
    states: AL AR CT DC FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NE NH NJ NY OH OK PA SC SD TN TX VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [2, 8], spread: 1.6}
    leaf: {type: trifoliate, length_in: [2, 5], leaflets: [3, 3], leaflet_in: 2, outline: [ovate, diamond, obovate], ratio: 1.5, margin: [scalloped, coarse], tip: [acute, round], base: wedge, color: green, underside: [hairy, green], autumn: red, scent: strong, details: thumbed}
    flower: {color: [yellow, yellow-green], type: cup, size_in: 0.12, cluster: head, petals: 5, details: bare-twig}
    fruit: {size_in: 0.25, cluster: head, count: 9}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Three blunt-toothed leaflets that meet at one point, with no stalk on the middle one, and fuzzy red fruit.
      description: A low, sprawling shrub that roots where its branches touch the ground. It is often taken for poison ivy and may grow beside it, so check the middle leaflet by eye first.
      size: Mostly 2 to 6 ft tall, sometimes 8 ft, in patches wider than high.
      leaves: Alternate, 2 to 5 in long, the end leaflet largest and tapering to its base. They have a resinous, citrusy smell and turn orange, red or purple.
      flowers: Tiny and pale yellow, in tight knots at the twig tips from March to May, before or with the leaves.
      fruit: Round, bright red, long-haired and ¼ in wide, in small bunches by early summer.
      bark: Thin and gray-brown, dotted with small rusty pores.
      twigs: Slim and brown, carrying short, catkinlike flower buds through winter. The leaf scars are round.
      habitat: Glades, bluffs, dunes and dry open woods, especially over limestone.
    similar:
      Toxicodendron radicans: Poison ivy has a long stalk on its middle leaflet and smooth whitish berries.
      Toxicodendron pubescens: Poison oak has velvety lobed leaflets, the middle one clearly stalked, and tan fruit.
      Rhus trilobata: Leaflets are about half the size, with a few rounded lobes and a ranker smell.
  - id: 17
    latin: Rhus copallinum
    name: Winged sumac
    other_names: [Shining sumac, Dwarf sumac, Flameleaf sumac]
    synonyms: [Rhus copallina]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [5, 30], spread: 1.1}
    leaf: {type: pinnate, length_in: [6, 12], leaflets: [7, 23], leaflet_in: 2.5, outline: [lance, oblong, elliptic], ratio: 2.8, margin: [entire, toothed], tip: [acute, taper], base: oblique, color: dark, underside: [hairy, pale], autumn: red, details: [winged-stalk, glossy]}
    flower: {color: [yellow-green, cream, yellow], type: star, size_in: 0.12, cluster: panicle, petals: 5}
    fruit: {color: [wine, red, brown], size_in: 0.16, cluster: panicle, posture: hanging}
    bark: {type: lenticelled, color: gray-brown, twig: red-brown}
    account:
      look_for: Shiny leaflets joined by narrow green wings that run along the leaf's central stalk.
      description: A colony-forming shrub of poor, dry ground, often only head high in the North but a small, crooked tree in the South. It is the last of the eastern sumacs to bloom, and its sap is watery where theirs is milky.
      size: Typically 5 to 15 ft tall, occasionally 30 ft.
      leaves: Alternate, 6 to 12 in long, with 7 to 23 leaflets that are smooth-edged or have a stray tooth. They look varnished above, are downy beneath and turn deep crimson.
      flowers: Greenish yellow, in broad pyramids 4 to 8 in long from July to September.
      fruit: Dull dark red, short-haired and about ⅙ in wide, in clusters that sag and turn brown over winter.
      bark: Gray-brown with raised reddish pores, flaking a little on old trunks.
      twigs: Finely velvety, slightly zigzag and speckled with rusty dots.
      habitat: Old fields, sandhills, pine barrens, roadsides and rocky clearings on acid soil.
    similar:
      Toxicodendron vernix: Poison sumac grows in swamps and has red, wingless leaf stalks and whitish berries.
      Rhus glabra: Leaflets are sharply toothed and whitish beneath, on a wingless stalk.
      Rhus lanceolata: Leaflets are narrower and sickle-shaped, with much slimmer wings between them.
  - id: 18
    latin: Rhus glabra
    name: Smooth sumac
    other_names: [Scarlet sumac]
    states: AL AR AZ CA CO CT DC DE FL GA IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 20], spread: 1.3}
    leaf: {type: pinnate, length_in: [12, 24], leaflets: [11, 31], leaflet_in: 3.2, outline: [lance, oblong], ratio: 3.8, margin: toothed, tip: [taper, acute], base: round, color: green, underside: pale, autumn: red, details: red-stalk}
    flower: {color: [yellow-green, cream, yellow], type: star, size_in: 0.15, cluster: panicle, petals: 5, posture: erect}
    fruit: {color: [red, red-brown], size_in: 0.16, cluster: panicle, posture: erect}
    bark: {type: lenticelled, color: gray-brown, twig: purple}
    account:
      look_for: Stout, hairless twigs with a waxy film, long feathery leaves and upright cones of red fruit.
      description: This sumac spreads by its roots into dome-shaped thickets, the oldest stems in the middle and the youngest at the rim. Each stem forks only a few times and carries its leaves at the top. Few native shrubs range so widely.
      size: Generally 4 to 15 ft tall, now and then a 20 ft tree.
      leaves: Alternate, 12 to 24 in long, with 11 to 31 saw-toothed leaflets that are whitish beneath. They turn scarlet early in fall.
      flowers: Yellowish green, massed in erect clusters 5 to 10 in tall from late May to July. A whole thicket is usually of one sex.
      fruit: Crimson, about ⅙ in wide and coated with very short, sticky hairs, lasting well into winter.
      bark: Thin and brownish gray, roughened by small warts.
      twigs: Thick, somewhat angled and purplish, with milky sap. Each leaf scar almost circles its bud.
      habitat: Prairie edges, road banks, fencerows and old fields; canyons and foothills in the West.
    similar:
      Rhus typhina: Twigs and fruit are thickly furred with long hairs.
      Rhus copallinum: Has glossy, mostly untoothed leaflets with wings along the stalk between them.
      Toxicodendron vernix: Poison sumac has 7 to 13 untoothed leaflets and drooping white berries, and keeps to wet ground.
  - id: 19
    latin: Rhus integrifolia
    name: Lemonade berry
    other_names: [Lemonade sumac]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: mound, height_ft: [3, 26], spread: 1.5, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [1, 2.5], outline: [elliptic, ovate], ratio: 1.5, margin: [entire, toothed, spiny], tip: round, base: round, stalk: 0.12, color: dark, underside: [green, pale], scent: faint}
    flower: {color: [pink, white], type: cup, size_in: 0.22, cluster: panicle, petals: 5}
    fruit: {color: [red, orange], size_in: 0.4, cluster: head, count: 7}
    bark: {type: scaly, color: gray, inner: red-brown, twig: red-brown}
    account:
      look_for: Flat, stiff, round-tipped evergreen leaves and sticky, flattened red fruits on slopes near the sea.
      description: On exposed bluffs the wind shears this shrub into a tight, waist-high hedge, while in sheltered canyons it can grow into a short-trunked tree. It crosses with sugar bush where the two meet.
      size: Mostly 3 to 10 ft tall and broader than that, rarely a tree of 26 ft.
      leaves: Alternate, oval and leathery, 1 to 2½ in long, with pale veins. Smooth edges and small sharp teeth occur on one plant.
      flowers: Pink or white, under ¼ in wide, in stubby clusters from February to May.
      fruit: A downy red lozenge nearly ½ in across, glazed with a whitish ooze in summer.
      bark: Gray, cracking into scales over a reddish layer.
      twigs: Thick, rigid and reddish, finely hairy at first.
      habitat: Ocean bluffs, coastal sage scrub and chaparral from Santa Barbara County south, including the Channel Islands.
    similar:
      Rhus ovata: Leaves are larger, pointed and folded along the midrib.
      Rhamnus ilicifolia: Has thinner, spiny-edged leaves and smooth round berries.
  - id: 20
    latin: Rhus lanceolata
    name: Prairie flameleaf sumac
    other_names: [Prairie sumac, Lanceleaf sumac, Texas sumac]
    synonyms: [Rhus copallinum var. lanceolata]
    states: NM OK TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 30], spread: 1, stems: 2}
    leaf: {type: pinnate, length_in: [5, 12], leaflets: [7, 21], leaflet_in: 2, outline: [lance, linear], ratio: 5, margin: [entire, toothed], tip: taper, base: oblique, color: green, underside: [pale, hairy], autumn: red, details: [winged-stalk, glossy]}
    flower: {color: [cream, white, yellow-green], type: star, size_in: 0.12, cluster: panicle, petals: 5, posture: erect}
    fruit: {color: [red, red-brown], size_in: 0.19, cluster: panicle}
    bark: {type: lenticelled, color: gray, twig: red-brown}
    account:
      look_for: Slim, sickle-shaped leaflets on a narrowly winged stalk, flaming red among the junipers in November.
      description: A small, airy tree of Texas limestone country that moves quickly onto cleared or burned land. It suckers less than the eastern sumacs and often stands alone or in a loose grove. Older guides treat it as a narrow-leaved variety of winged sumac. Deer browse the foliage.
      size: About 8 to 20 ft tall, at most 30 ft, with a short trunk and spreading limbs.
      leaves: Alternate, 5 to 12 in long, with 7 to 21 shiny, curved leaflets seldom more than ½ in wide and rarely toothed. The undersides are paler and lightly downy.
      flowers: Creamy to greenish yellow, in 4 to 6 in pyramids that stand above the foliage in July and August.
      fruit: Dark red, downy and up to ¼ in wide, in heavy fall clusters visited by quail and turkeys. The clusters last into winter.
      bark: Pale gray-brown with corky dots, becoming scaly at the base.
      twigs: Green to reddish, losing their down by the second year. Small, round, hairy buds sit in horseshoe-shaped leaf scars.
      habitat: Rocky limestone hills, prairies and fencerows, chiefly on the Edwards Plateau.
    similar:
      Rhus copallinum: Leaflets are broader and straighter, with wide wings between them.
      Sapindus drummondii: Usually lacks an end leaflet, turns yellow and bears translucent amber berries.
  - id: 21
    latin: Rhus microphylla
    name: Littleleaf sumac
    other_names: [Desert sumac, Correosa]
    states: AZ NM OK TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1.3, density: dense, thorns: sometimes}
    leaf: {type: pinnate, length_in: [0.5, 2], leaflets: [5, 9], leaflet_in: 0.3, outline: [elliptic, oblong], ratio: 2.3, margin: entire, tip: [round, acute], base: wedge, veins: faint, color: green, underside: hairy, scent: faint, details: winged-stalk}
    flower: {color: [white, cream], type: cup, size_in: 0.12, cluster: head, petals: 5, details: bare-twig}
    fruit: {color: [orange, red], size_in: 0.25, cluster: head, count: 7}
    bark: {color: dark-gray, twig: gray}
    account:
      look_for: Miniature feather-shaped leaves with winged stalks on a stiff desert bush with fuzzy orange-red fruit.
      description: A densely branched, rounded shrub that could pass for an acacia until it fruits. Its thickets line dry streambeds across the Chihuahuan Desert and give cover to quail and rabbits.
      size: Ordinarily 3 to 8 ft tall, or a scrubby 15 ft tree where runoff collects.
      leaves: Alternate, just ½ to 2 in long, with 5 to 9 dull, hairy leaflets about the size of rice grains.
      flowers: Greenish white, in little knots along the bare branches from March to May.
      fruit: Round, sticky-haired and ¼ in wide, coloring in late spring and summer.
      bark: Dark gray, smooth at first and scaly on the oldest stems.
      twigs: Crooked and rigid, the short side shoots often ending in a point.
      habitat: Washes, mesas, desert grassland and gravelly foothills up to about 6,000 ft.
    similar:
      Rhus trilobata: Has three larger, lobed leaflets.
      Senegalia greggii: Has hooked prickles, twice-divided leaves and flat pods.
  - id: 22
    latin: Rhus ovata
    name: Sugar bush
    other_names: [Sugar sumac]
    states: AZ CA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 30], spread: 1.2, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [1.5, 3.5], outline: [ovate, elliptic], ratio: 1.5, margin: [entire, wavy], tip: [acute, taper], base: round, stalk: 0.25, color: green, underside: [green, pale], scent: faint, details: [glossy, red-stalk]}
    flower: {color: [white, pink, cream], type: cup, size_in: 0.22, cluster: panicle, petals: 5}
    fruit: {size_in: 0.28, cluster: panicle}
    bark: {type: scaly, color: gray-brown, twig: red}
    account:
      look_for: Thick, glossy, pointed leaves folded into a trough, with tight clusters of red buds in winter.
      description: A solid, rounded evergreen that stays fresh green through the hottest chaparral summer. It takes the place of lemonade berry away from the coast and sprouts from its base after fire.
      size: Around 6 to 15 ft tall and wide, sometimes a tree of 20 to 30 ft.
      leaves: Alternate, broadly egg-shaped and hairless, 1½ to 3½ in long, with smooth edges and a reddish stalk.
      flowers: White to pinkish cups backed by red sepals, packed in short fingers from March to May.
      fruit: Flattened, reddish and sticky, a little over ¼ in wide, ripe by midsummer.
      bark: Gray-brown, growing rough and shaggy with age.
      twigs: Stout and dull red when young.
      habitat: Dry, sunny chaparral slopes in Southern California and central Arizona, to about 5,000 ft.
    similar:
      Malosma laurina: Leaves are narrower and thinner, and the tiny fruits are smooth and whitish.
      Rhus integrifolia: Leaves are flat, blunt and often toothed.
  - id: 23
    latin: Rhus trilobata
    name: Skunkbush sumac
    other_names: [Skunkbush, Three-leaf sumac, Basketbush]
    synonyms: [Rhus aromatica var. trilobata]
    states: AR AZ CA CO IA ID KS MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [2, 8], spread: 1.4, density: dense}
    leaf: {type: [trifoliate, palmate-lobed], length_in: [0.75, 3], leaflets: [3, 3], leaflet_in: 0.9, lobes: [3, 3], lobe_tip: round, sinus: 0.45, outline: [wedge, obovate, diamond], ratio: 1.25, margin: [scalloped, coarse], tip: round, base: wedge, color: green, underside: [green, pale, hairy], autumn: orange, scent: strong, details: lobed}
    flower: {color: [yellow, cream, white], type: cup, size_in: 0.1, cluster: head, petals: 5, details: bare-twig}
    fruit: {color: [red, orange], size_in: 0.25, cluster: head, count: 6}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: Three small, round-lobed, stalkless leaflets with a rank smell, and sticky orange-red fruit.
      description: The western counterpart of fragrant sumac, and often treated as a variety of it. It makes dense, rounded clumps on dry hillsides. The long, supple shoots that follow fire are prized by Native basket weavers. Grouse and quail take the fruit in winter.
      size: From 2 to 8 ft tall, tallest along streams.
      leaves: Alternate, ¾ to 3 in long, with a fan-shaped end leaflet that is usually three-lobed. Some canyon-country plants have a single lobed blade. Fall color is yellow to red.
      flowers: Pale yellow or whitish specks in short clusters, opening ahead of the leaves between March and June.
      fruit: Slightly flattened, ¼ in wide and tacky with short hairs, ripening in summer.
      bark: Gray and fairly smooth, splitting a little near the ground.
      twigs: Slender, downy and reddish brown, tipped in winter with scaly flower spikes.
      habitat: Foothills, canyons, prairie breaks, chaparral and pinyon-juniper woodland, up to about 9,000 ft.
    similar:
      Toxicodendron rydbergii: Western poison ivy has much larger, pointed leaflets, the middle one long-stalked.
      Toxicodendron diversilobum: Pacific poison oak has a stalked middle leaflet and smooth whitish berries.
      Rhus aromatica: Leaflets are larger and more pointed, with more teeth.
  - id: 24
    latin: Rhus typhina
    name: Staghorn sumac
    other_names: [Velvet sumac]
    synonyms: [Rhus hirta]
    states: AL CT DC DE GA IA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: flat-topped, height_ft: [10, 35], spread: 1.15, stems: 3, details: crooked}
    leaf: {type: pinnate, length_in: [12, 24], leaflets: [11, 31], leaflet_in: 3.8, outline: [lance, oblong], ratio: 4, margin: toothed, tip: taper, base: round, color: green, underside: [pale, hairy], autumn: orange, details: drooping}
    flower: {color: [yellow-green, green], type: star, size_in: 0.15, cluster: panicle, petals: 5, posture: erect}
    fruit: {color: [red, wine], size_in: 0.17, cluster: panicle, posture: erect}
    bark: {type: lenticelled, color: dark-brown, twig: brown}
    account:
      look_for: Thick forking twigs furred like a deer's antlers in velvet, topped by fuzzy red torches of fruit.
      description: The largest northern sumac, a gaunt, flat-crowned little tree that suckers into groves along highways and field edges. Its bare winter outline is as easy to know as its fall color. Robins and grouse turn to the fruit late in winter. A grove with no red clusters is a male plant, all its stems joined underground.
      size: Most are 10 to 25 ft tall; a few reach 35 ft, with leaning trunks 8 in thick.
      leaves: Alternate, 12 to 24 in long, with 11 to 31 long-pointed, toothed leaflets hanging from a hairy stalk. They are pale beneath and turn orange, then red.
      flowers: Greenish, in dense, woolly-stalked cones up to 10 in tall in June and July.
      fruit: Small, hard and buried in long crimson hairs, packed into upright clusters that stand until spring.
      bark: Dark brown and thin, with crosswise pores and a few scales.
      twigs: Brown-velvety for two or three years, with milky sap and a wide orange-brown pith.
      habitat: Roadsides, abandoned pastures, railroad banks and rocky openings in full sun.
    similar:
      Rhus glabra: Twigs are hairless and waxy, and the fruit has only very short hairs.
      Toxicodendron vernix: Poison sumac has smooth twigs, untoothed leaflets and hanging whitish berries.
      Juglans nigra: Saplings have spicy-smelling leaves, clear sap and chambered pith.
  - id: 25
    latin: Rhus virens
    name: Evergreen sumac
    other_names: [Mearns sumac, Lentisco]
    synonyms: [Rhus choriophylla, Rhus sempervirens]
    states: AZ NM TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 12], spread: 1.2}
    leaf: {type: [pinnate, trifoliate], persistence: evergreen, length_in: [2, 5.5], leaflets: [3, 9], leaflet_in: 1.3, outline: [ovate, elliptic], ratio: 1.9, margin: entire, tip: [acute, round], base: wedge, color: dark, underside: [green, pale, hairy], details: [glossy, red-stalk]}
    flower: {color: [white, cream], type: cup, size_in: 0.15, cluster: panicle, petals: 5}
    fruit: {color: [red, orange], size_in: 0.27, cluster: panicle}
    bark: {type: scaly, color: gray, twig: red-brown}
    account:
      look_for: Shiny, leathery leaflets on pinkish, wingless stalks, still green beside fuzzy red fruit in winter.
      description: A rounded shrub of rocky southwestern hills. Its leaves take on maroon tints after frost, then fall in late winter and are replaced within days. Arizona plants have fewer and larger leaflets than those in central Texas.
      size: Between 4 and 12 ft tall, with low branches sweeping the ground.
      leaves: Alternate, 2 to 5½ in long, with 3 to 9 oval, untoothed leaflets that are paler below.
      flowers: White, in clusters about 2 in long that hum with bees after late summer and fall rains.
      fruit: Orange-red, hairy and roughly ¼ in wide, ripening from October on.
      bark: Gray, loosening in patchy scales on old stems.
      twigs: Stiff, reddish and lightly downy when new.
      habitat: Limestone bluffs, canyon sides and oak-juniper woodland from the Edwards Plateau to southeastern Arizona.
    similar:
      Dermatophyllum secundiflorum: Leaflets are rounded or notched at the tip, with purple flowers and woody pods.
      Rhus lanceolata: Has many thin, narrow leaflets that drop in fall.
