shared:
  plant: {habit: shrub}
  leaf: {type: palmate-lobed, arrangement: alternate, persistence: deciduous, outline: round, ratio: 0.9, base: heart, veins: palmate, stalk: 0.7, lobes: [3, 5], color: green}
  flower: {petals: 5, posture: hanging}
  fruit: {type: berry, ratio: 1, posture: hanging, details: crown}
species:
  - id: 495
    latin: Ribes americanum
    name: American black currant
    other_names: [Wild black currant, Eastern black currant]
    synonyms: [Ribes floridum]
    states: CO CT DC DE IA IL IN KY MA MD ME MI MN MO MT ND NE NH NJ NM NY OH PA RI SD VA VT WI WV WY
    frequency: common
    plant: {form: upright, height_ft: [2, 6], spread: 1}
    leaf: {length_in: [1.25, 3.5], margin: [double, coarse, toothed], lobe_tip: pointed, sinus: 0.42, underside: [hairy, green], autumn: red, scent: faint}
    flower: {color: [cream, yellow, yellow-green], type: bell, size_in: 0.4, cluster: raceme, count: 10}
    fruit: {color: black, size_in: 0.35, cluster: raceme, count: 6}
    bark: {type: lenticelled, color: dark-brown, twig: gray}
    account:
      look_for: Maple-like leaves sprinkled on both sides with golden resin dots, on stems without prickles.
      description: The usual wild currant of damp ground in the Midwest and Northeast. It makes a loose clump of leaning stems that root where they touch the soil. Tilt a leaf in the sun, or use a hand lens, to see the dots glitter.
      size: Generally 2 to 4 ft tall, occasionally 6 ft.
      leaves: Alternate and 1¼ to 3½ in long, with 3 or 5 pointed, doubly toothed lobes and downy veins beneath. They redden in fall.
      flowers: Creamy yellow bells about ⅜ in long, drooping in strings of 6 to 15 from April to June. A narrow bract outreaches each flower's stalk.
      fruit: Smooth black berries ⅓ in wide that dangle in short chains in July and August.
      bark: Dark reddish brown to blackish, dotted with pale pores.
      twigs: Gray and finely downy, with low ridges running down from the leaf scars.
      habitat: Floodplain woods, stream banks, fens, wet meadows and shaded prairie ravines.
    similar:
      Ribes hudsonianum: White flowers stand in upright spikes, and resin dots are mainly on the leaf underside.
      Ribes triste: A sprawling shrub with undotted leaves and red berries.
      Viburnum acerifolium: Its maple-like leaves are opposite.
  - id: 496
    latin: Ribes aureum
    name: Golden currant
    other_names: [Buffalo currant, Clove currant]
    synonyms: [Ribes odoratum, Ribes gracillimum]
    states: AR AZ CA CO IA ID KS MN MO MT ND NE NM NV OK OR SD TN TX UT WA WY
    frequency: common
    plant: {form: upright, height_ft: [3, 10], spread: 0.9}
    leaf: {length_in: [0.75, 2.25], outline: [round, wedge], margin: [coarse, entire, scalloped], base: wedge, lobe_tip: round, sinus: 0.55, color: light, underside: [green, hairy], autumn: red, details: glossy}
    flower: {color: yellow, type: tube, size_in: 0.65, cluster: raceme, count: 8, eye: red, posture: null}
    fruit: {color: [black, orange, red, yellow], size_in: 0.33, cluster: raceme, count: 5}
    bark: {type: lenticelled, color: gray, twig: red-brown}
    account:
      look_for: Bright yellow trumpet flowers and small, smooth, three-lobed leaves on thornless stems.
      description: One of the first shrubs to color western creek bottoms in spring, drawing hummingbirds and early bees. Plants of the Great Plains, often called clove currant, have the longest and most fragrant flowers. It suckers freely and lingers around old homesteads.
      size: Commonly 3 to 7 ft tall, up to 10 ft near water.
      leaves: Alternate, light green, sometimes finely downy and ¾ to 2¼ in long, with 3 or sometimes 5 blunt lobes that are smooth-edged or have a few teeth near the tip.
      flowers: Golden tubes ½ to 1 in long, often clove-scented, from March to May or earlier in California. The tiny central petals age to red.
      fruit: Hairless berries about ⅓ in wide that ripen black, red or amber in summer, depending on the bush.
      bark: Silvery to dark gray, with raised pores.
      twigs: Straight, reddish brown and wand-like, sometimes minutely downy.
      habitat: Streamsides, washes, sandhills, fencerows and bluffs, up to about 8,000 ft.
    similar:
      Ribes cereum: Leaves are sticky, finely scalloped and barely lobed, and the flowers are pinkish white.
      Rhus trilobata: Strong-smelling leaves are divided into three leaflets, and the red fruit is fuzzy.
  - id: 497
    latin: Ribes bracteosum
    name: Stink currant
    other_names: [California black currant, Blue currant]
    states: CA OR WA
    frequency: occasional
    plant: {form: upright, height_ft: [4, 10], spread: 1, density: sparse}
    leaf: {length_in: [2, 8], margin: [double, toothed], lobes: [5, 7], lobe_tip: pointed, sinus: 0.55, stalk: 0.9, underside: green, autumn: yellow, scent: strong}
    flower: {color: [green, white], type: star, size_in: 0.3, cluster: raceme, count: 30, posture: erect}
    fruit: {color: [blue, black], size_in: 0.4, cluster: raceme, count: 14, posture: erect, details: [bloom, crown]}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Very large, musky, maple-like leaves and long upright spikes of flowers or chalky blue berries.
      description: The biggest-leaved currant of the Pacific Northwest leans over shaded creeks with salmonberry and devil's club. Yellow glands dot nearly every part and give off a rank, catty smell when a passerby brushes it.
      size: A lanky shrub 4 to 10 ft tall.
      leaves: Alternate, long-stalked and 2 to 8 in long, cut about halfway into 5 to 7 sharp, toothed lobes.
      flowers: Greenish white saucers about ⅓ in wide, 20 to 50 on a stalk up to 12 in long, in May and June. The lowest have small leafy bracts.
      fruit: Blue-black under a whitish wax, about ⅜ in across, ripening in August.
      bark: Thin and grayish brown, with no prickles.
      twigs: Stout, pale, pithy and sparingly branched.
      habitat: Stream edges, seeps and wet avalanche tracks, from sea level to about 5,000 ft.
    similar:
      Oplopanax horridus: Stems and leaf veins bristle with spines, and the berries are red.
      Rubus parviflorus: Leaves are velvety and do not stink, and the white flowers are large.
      Ribes hudsonianum: Smaller leaves have 3 to 5 shallower lobes; it grows mostly east of the Cascade crest.
  - id: 498
    latin: Ribes californicum
    name: Hillside gooseberry
    other_names: [California gooseberry]
    synonyms: [Grossularia californica, Ribes hesperium]
    states: CA
    frequency: occasional
    plant: {form: bushy, height_ft: [2, 10], spread: 1.2, thorns: always}
    leaf: {length_in: [0.4, 1.25], margin: [scalloped, toothed], base: flat, lobe_tip: round, sinus: 0.45, underside: [green, hairy], details: [clustered, glossy]}
    flower: {color: [wine, green, white], type: bell, size_in: 0.5, cluster: axil, count: 2, eye: white, details: long-stamens}
    fruit: {color: [red, wine], size_in: 0.4, cluster: axil, details: [spiny, crown]}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Small, nearly hairless lobed leaves on twigs that are smooth between their triple spines.
      description: A tangled gooseberry of California's coastal hills that comes into leaf with the winter rains and may be nearly bare by the end of a dry summer. Anna's hummingbirds work its flowers when little else is open.
      size: From 2 to 6 ft tall and usually broader; southern plants may reach 10 ft.
      leaves: Roundish and about ½ to 1¼ in long, with 3 to 5 bluntly toothed lobes. The underside has few glands or none and is not sticky, though southern plants are finely downy.
      flowers: Hanging, about ½ in long, from January to April. Green to purplish red sepals bend back from white petals and long stamens.
      fruit: A reddish berry about ⅜ in wide, covered with stiff bristles, ripe by June.
      bark: Gray-brown and thin on rigid, crooked stems.
      twigs: Tan and zigzag, usually with three spines at each joint.
      habitat: Open slopes, oak woodland and chaparral edges in the Coast and Transverse ranges, mostly below 3,500 ft.
    similar:
      Ribes menziesii: Twigs are densely bristly between the joints, and leaves are sticky beneath.
      Ribes divaricatum: Berries are smooth and black, and the leaves are larger.
  - id: 499
    latin: Ribes cereum
    name: Wax currant
    other_names: [Western red currant]
    synonyms: [Ribes inebrians]
    states: AZ CA CO ID MT ND NE NM NV OK OR SD UT WA WY
    frequency: common
    plant: {form: bushy, height_ft: [2, 6], spread: 1.2, density: dense}
    leaf: {type: [palmate-lobed, simple], length_in: [0.4, 1.5], ratio: 0.85, margin: [scalloped, fine, toothed], tip: round, lobe_tip: round, sinus: 0.18, stalk: 0.55, color: gray-green, underside: [green, hairy], autumn: yellow, scent: strong, details: clustered}
    flower: {color: [pink, white], type: tube, size_in: 0.4, cluster: umbel, count: 4}
    fruit: {color: [red, orange], size_in: 0.3, cluster: axil, count: 3}
    bark: {type: lenticelled, color: gray, twig: tan}
    account:
      look_for: A thornless, twiggy bush with small, fan-shaped, waxy leaves and orange-red berries.
      description: The currant most often met on dry ground in the interior West, typically wedged among boulders under ponderosa pines. Its foliage has a spicy, musky scent on warm days. Broad-tailed hummingbirds depend on the flowers when they first return to the mountains.
      size: A rounded shrub of 2 to 5 ft, seldom 6 ft.
      leaves: Bunched on short spurs, about ½ to 1½ in long, with 3 to 5 faint lobes and small rounded teeth. Pale waxy specks dot the surface.
      flowers: Narrow, sticky tubes about ⅜ in long, white to shell pink, nodding in small bunches from April to July.
      fruit: Shiny, red or orange and about ⅓ in wide, each with a long withered flower still attached in late summer.
      bark: Gray to reddish brown, marked with whitish crosswise pores.
      twigs: Stiff, finely downy at first and knobby with spurs later.
      habitat: Sunny rocky slopes, sagebrush and open pine woods, from the foothills to above timberline.
    similar:
      Ribes viscosissimum: Leaves are twice as large and clearly lobed, and the berries are black.
      Ribes montigenum: Stems are spiny, and the leaves are cut nearly to the base.
      Physocarpus monogynus: Bark peels in strips, and the fruit is a cluster of dry pods.
  - id: 500
    latin: Ribes cynosbati
    name: Prickly gooseberry
    other_names: [Eastern prickly gooseberry, Dogberry, Pasture gooseberry]
    synonyms: [Grossularia cynosbati]
    states: AL AR CT GA IA IL IN KY MA MD ME MI MN MO NC ND NH NJ NY OH OK PA SC SD TN VA VT WI WV
    frequency: common
    plant: {form: arching, height_ft: [2, 5], spread: 1.3, thorns: always}
    leaf: {length_in: [1, 2.5], margin: [scalloped, toothed, coarse], lobe_tip: [round, pointed], sinus: 0.42, underside: hairy, autumn: yellow, details: clustered}
    flower: {color: [yellow-green, green, white], type: bell, size_in: 0.33, cluster: axil, count: 2}
    fruit: {color: [wine, green, purple], size_in: 0.45, cluster: axil, details: [spiny, crown, stalked]}
    bark: {type: peeling, color: gray-brown, twig: tan}
    account:
      look_for: Round berries armed with stiff prickles, hanging beneath softly hairy, lobed leaves.
      description: The common gooseberry of rocky hardwood forest in the Northeast and Great Lakes states. It greens up weeks before the maples overhead. No other gooseberry in those woods has a spiny fruit, and the bristles already show on the base of the flower.
      size: Low and spreading, 2 to 4 ft tall or rarely 5 ft.
      leaves: Alternate or tufted, 1 to 2½ in long, with 3 to 5 round-toothed lobes and a squared or heart-shaped base.
      flowers: Greenish yellow bells ⅓ in long, one to three on a threadlike stalk in April or May. The stamens stay inside.
      fruit: Nearly ½ in wide, passing from striped green to pale or dull wine red in July and August.
      bark: Gray-brown, with a papery outer skin that splits away.
      twigs: Slender, with one to three thin spines at most joints; low shoots are often bristly too.
      habitat: Rich upland woods, boulder slopes, ledges and old pastures.
    similar:
      Ribes missouriense: Berries are smooth, spines are stouter, and stamens stick far out of the flower.
      Ribes rotundifolium: Berries are smooth, and the leaves are almost hairless.
      Ribes lacustre: Stems are bristly throughout, and small black berries hang in chains.
  - id: 501
    latin: Ribes divaricatum
    name: Spreading gooseberry
    other_names: [Coast black gooseberry, Straggly gooseberry]
    synonyms: [Grossularia divaricata]
    states: CA OR WA
    frequency: occasional
    plant: {form: arching, height_ft: [3, 10], spread: 1.2, thorns: sometimes}
    leaf: {length_in: [0.8, 2.25], margin: [scalloped, coarse, toothed], lobe_tip: round, sinus: 0.45, underside: [hairy, green], autumn: yellow}
    flower: {color: [wine, green, white], type: bell, size_in: 0.45, cluster: axil, count: 3, eye: white, details: long-stamens}
    fruit: {color: [black, purple], size_in: 0.4, cluster: axil, count: 2, details: [crown, stalked]}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: Arching stems with stout spines at the joints and smooth, purple-black berries.
      description: A tall, straggling gooseberry of the Pacific lowlands, often threaded through willows and roses at the edge of a thicket. Most other gooseberries near the coast have prickly or sticky fruit.
      size: Stems rise 3 to 10 ft and bend outward under their own weight.
      leaves: Thin, about 1 to 2¼ in long, with 3 or 5 coarsely scalloped lobes and fine hairs along the veins beneath.
      flowers: Like tiny fuchsias under ½ in long, with turned-back purplish sepals, white petals and protruding stamens, from March to May.
      fruit: Glossy and about ⅜ in wide, dangling in twos to fours in midsummer.
      bark: Gray to brownish and fairly smooth.
      twigs: Armed with one to three thick, sometimes down-curved spines at each leaf, and mostly bare between. Some plants lack spines.
      habitat: Coastal bluffs, creek bottoms and moist open woods, mainly west of the Cascades and Sierra Nevada.
    similar:
      Ribes menziesii: Both the twigs and the berries are covered with bristles.
      Ribes inerme: A lower mountain shrub with few, weak spines and greener flowers.
  - id: 502
    latin: Ribes glandulosum
    name: Skunk currant
    synonyms: [Ribes prostratum]
    states: CT MA MD ME MI MN NC NH NJ NY OH PA TN VA VT WI WV
    frequency: occasional
    plant: {form: arching, height_ft: [1, 3], spread: 2, density: sparse}
    leaf: {length_in: [1, 3], outline: [round, heart], ratio: 0.85, margin: [double, toothed], lobes: [5, 7], lobe_tip: pointed, sinus: 0.45, stalk: 0.9, underside: green, autumn: red, scent: strong}
    flower: {color: [white, yellow-green, pink], type: star, size_in: 0.2, cluster: raceme, count: 10, posture: erect}
    fruit: {color: red, size_in: 0.3, cluster: raceme, count: 6, posture: erect, details: [hairy, crown]}
    bark: {type: smooth, color: dark-brown, twig: gray-brown}
    account:
      look_for: A sprawling, thornless shrub with bristly red berries and leaves that smell of skunk when bruised.
      description: This currant of the cold north woods creeps over mossy rocks and rotting logs, rooting as it goes. It springs up thickly after fire or windthrow. In the southern Appalachians it survives only on the high spruce and fir summits.
      size: Just 1 to 3 ft high, with reclining stems that run considerably farther.
      leaves: Alternate, 1 to 3 in long and deeply heart-shaped at the base, with 5 to 7 pointed, doubly toothed lobes and almost no hair.
      flowers: Whitish or pinkish saucers under ¼ in wide, held in upright sprays in May and June.
      fruit: Deep red, about ⅓ in across and studded with soft gland-tipped hairs, ripening in July.
      bark: Dark purplish brown beneath a thin, flaking gray skin.
      twigs: Smooth and weak, turning up at the ends, with reddish buds.
      habitat: Conifer swamps, damp talus, clearings and cool mountain forest.
    similar:
      Ribes triste: Leaves have no odor, and the smooth red berries hang in drooping strings.
      Ribes lacustre: Stems are prickly, and the bristly berries are black.
  - id: 503
    latin: Ribes hirtellum
    name: Hairystem gooseberry
    other_names: [Swamp gooseberry, Smooth gooseberry, Wedgeleaf gooseberry]
    synonyms: [Grossularia hirtella]
    states: CT IA IL IN MA MD ME MI MN MT ND NE NH NJ NY OH PA RI SD VA VT WI WV
    frequency: occasional
    plant: {form: bushy, height_ft: [1.5, 5], spread: 1.1, density: sparse, thorns: sometimes}
    leaf: {length_in: [0.5, 2.25], lobes: [3, 7], ratio: 1, margin: [coarse, toothed, scalloped], base: round, lobe_tip: [pointed, round], sinus: 0.5, underside: [green, hairy], autumn: red}
    flower: {color: [yellow-green, green, white, purple], type: bell, size_in: 0.3, cluster: axil, count: 2}
    fruit: {color: [purple, black, green], size_in: 0.33, cluster: axil}
    bark: {type: peeling, color: gray, inner: red-brown, twig: light-gray}
    account:
      look_for: A nearly spineless wetland gooseberry with smooth berries and leaves that taper toward the stalk.
      description: This slight shrub is easy to overlook among sedges, alders and tamaracks. Despite the name, its stems are bristly only near the base of strong shoots, and the upper branches may carry no armor at all.
      size: About 1½ to 5 ft tall, with a few slender, ascending stems.
      leaves: Alternate, roughly ½ to 2¼ in long, with 3 to 7 coarsely toothed lobes and no glands. Long feathery hairs often fringe the stalk.
      flowers: Narrow greenish, whitish or purple-tinged bells ⅓ in long, in twos and threes in May and June. The stamens reach well past the petals.
      fruit: Round, hairless and ¼ to ⅜ in wide, darkening from green to purple-black in midsummer.
      bark: The pale outer layer soon sloughs off to reveal dark red-brown.
      twigs: Light gray, with at most a few short, soft spines at the joints.
      habitat: Fens, cedar swamps, wet meadows and rocky lake and sea shores.
    similar:
      Ribes oxyacanthoides: Stems are much spinier, and the leaves have tiny glands beneath.
      Ribes cynosbati: An upland shrub with prickly berries and heart-based leaves.
  - id: 504
    latin: Ribes hudsonianum
    name: Northern black currant
    other_names: [Hudson Bay currant, Western black currant]
    synonyms: [Ribes petiolare]
    states: CA IA ID MI MN MT NV OR UT WA WI WY
    frequency: occasional
    plant: {form: upright, height_ft: [2, 6], spread: 1}
    leaf: {length_in: [1.5, 4.5], ratio: 0.85, margin: [double, coarse, toothed], lobe_tip: pointed, sinus: 0.35, stalk: 0.9, underside: [green, hairy], autumn: yellow, scent: strong}
    flower: {color: white, type: star, size_in: 0.27, cluster: raceme, count: 22, posture: erect}
    fruit: {color: black, size_in: 0.35, cluster: raceme, count: 8, posture: erect}
    bark: {type: smooth, color: dark-gray, twig: tan}
    account:
      look_for: Upright spikes of white flowers above strong-smelling leaves that are yellow-dotted beneath.
      description: A thornless currant that keeps its roots in cold water. Around the upper Great Lakes it is a plant of cedar swamps, while the larger western form lines mountain creeks. Its sharp, musky odor often announces a patch before you see it.
      size: Erect or leaning, 2 to 6 ft tall.
      leaves: Alternate, 1½ to 4½ in long and somewhat wider, with three broad, coarsely toothed main lobes and often two small ones at the base.
      flowers: Starry, white and about ¼ in wide, crowded on stalks 2 to 6 in long from May to July.
      fruit: Dull black and about ⅓ in across, without bristles but often with a few resin specks.
      bark: Smooth, aging to dark gray or purplish black.
      twigs: Straw-colored, with scattered shining yellow glands on new growth.
      habitat: Mossy swamps, springs and shaded stream banks in conifer country.
    similar:
      Ribes americanum: Yellowish flowers droop, and resin dots cover both sides of the leaf.
      Ribes bracteosum: Larger leaves have 5 to 7 deep lobes, and the berries are chalky blue.
  - id: 505
    latin: Ribes inerme
    name: Whitestem gooseberry
    other_names: [White-stemmed gooseberry]
    synonyms: [Grossularia inermis, Ribes klamathense]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {form: arching, height_ft: [3, 10], spread: 1.1, thorns: sometimes}
    leaf: {length_in: [0.8, 2.5], margin: [scalloped, coarse, toothed], base: flat, lobe_tip: [round, pointed], sinus: 0.45, underside: [green, hairy], autumn: orange}
    flower: {color: [green, white, pink], type: bell, size_in: 0.33, cluster: axil, count: 3}
    fruit: {color: [wine, purple, black, green], size_in: 0.35, cluster: axil, count: 2}
    bark: {type: peeling, color: light-gray, inner: red-brown, twig: white}
    account:
      look_for: Pale, sparsely spined stems carrying smooth wine-colored berries beside a mountain stream.
      description: The everyday gooseberry of damp places in the Rockies and neighboring ranges, usually growing in the shelter of willows or aspens. Its Latin name means unarmed, and whole branches can be, though a search generally turns up a spine or two.
      size: Typically 3 to 5 ft tall, scrambling to 10 ft with support.
      leaves: Alternate, about 1 to 2½ in long and squared or slightly notched at the base, with 3 to 5 bluntly toothed lobes. They are not sticky.
      flowers: Greenish bells ⅓ in long with tiny white or pink petals and slightly protruding stamens, one to four together in May and June.
      fruit: About ⅓ in wide, green with pale stripes at first and reddish purple by August.
      bark: Ashy gray, flaking over a reddish brown layer.
      twigs: Whitish and hairless, the spines short and usually single.
      habitat: Meadow edges, creek banks and moist woods, up to about 10,000 ft.
    similar:
      Ribes lacustre: Stems are densely prickly, and bristly black berries hang in chains.
      Ribes oxyacanthoides: Twigs are downy and well armed, and the stamens stay hidden in the flower.
  - id: 506
    latin: Ribes lacustre
    name: Prickly currant
    other_names: [Bristly black currant, Swamp currant, Black swamp gooseberry]
    synonyms: [Limnobotrya lacustris]
    states: CA CO CT ID MA ME MI MN MT NH NJ NV NY OR PA RI SD UT VA VT WA WI WV WY
    frequency: common
    caution:
      irritant: Scratches from the fine prickles raise a rash or swelling in some people.
    plant: {form: arching, height_ft: [2, 6], spread: 1.2, thorns: always}
    leaf: {length_in: [1, 2.75], margin: [double, coarse, toothed, scalloped], lobes: [3, 7], lobe_tip: [pointed, round], sinus: 0.65, color: dark, underside: green, autumn: yellow, scent: faint, details: glossy}
    flower: {color: [pink, wine, red, yellow-green], type: open, size_in: 0.22, cluster: raceme, count: 10}
    fruit: {color: [black, purple], size_in: 0.28, cluster: raceme, count: 6, details: [hairy, crown]}
    bark: {type: peeling, color: red-brown, twig: cinnamon}
    account:
      look_for: Stems furred with golden prickles, deeply cut shiny leaves, and chains of bristly black berries.
      description: This shrub combines a gooseberry's armor with a currant's long flower clusters. It stands upright in the sun but trails and roots in deep shade. Hikers meet it constantly in northwestern mountain forests, and less often in the Northeast.
      size: Most plants are 2 to 4 ft tall, a few 6 ft.
      leaves: Alternate, nearly hairless and 1 to 2¾ in long, usually with five lobes that are slashed again into irregular teeth.
      flowers: Shallow saucers under ¼ in wide, salmon, red, maroon or greenish, 5 to 15 on a drooping stalk from May to July.
      fruit: Purple-black and about ¼ in across, coated with gland-tipped hairs, ripe in late summer.
      bark: Reddish brown to gray, losing most of its prickles with age.
      twigs: Cinnamon-colored and densely bristly, with a fan of longer spines under each leaf.
      habitat: Seeps, streamsides, swamps and damp conifer woods, up to the subalpine zone.
    similar:
      Ribes montigenum: Leaves are smaller and sticky-hairy, and the berries are red.
      Ribes oxyacanthoides: Smooth berries hang singly or in pairs.
  - id: 507
    latin: Ribes malvaceum
    name: Chaparral currant
    states: CA
    frequency: common
    plant: {form: upright, height_ft: [3, 8], spread: 0.8}
    leaf: {length_in: [0.8, 2.25], margin: [scalloped, double, fine], lobe_tip: round, sinus: 0.28, color: gray-green, underside: [hairy, white-felt], scent: strong}
    flower: {color: [pink, white, purple], type: tube, size_in: 0.4, cluster: raceme, count: 16}
    fruit: {color: [purple, blue], size_in: 0.25, cluster: raceme, count: 8, details: [bloom, hairy, crown]}
    bark: {type: peeling, color: red-brown, twig: gray-brown}
    account:
      look_for: Dangling pink flower clusters in midwinter, above rough, wrinkled, resin-scented leaves.
      description: A thornless currant that follows California's rains, leafing out and blooming soon after the first storms. By late summer it has dropped much of its foliage and stands dormant among the evergreen brush.
      size: Stiffly erect, 3 to 8 ft tall.
      leaves: Thick, dull and about 1 to 2¼ in long, with 3 to 5 shallow, rounded lobes. They are sticky and deeply veined above and gray-hairy beneath.
      flowers: Pale pink to purplish rose tubes about ⅜ in long, 10 to 25 in a cluster, from October to April.
      fruit: A purple berry ¼ in wide with a whitish film and short hairs, ripe in spring.
      bark: Dark red-brown, peeling in thin curls on old stems.
      twigs: Gray-woolly when new, with gland-tipped bristles mixed in.
      habitat: Chaparral and dry oak woodland in the coastal mountains and Sierra foothills, below about 5,000 ft.
    similar:
      Ribes sanguineum: Leaves are thinner, larger and smoother on top; it blooms later, in moister woods.
      Ribes nevadense: A mountain streamside shrub with thin leaves and late spring flowers.
  - id: 508
    latin: Ribes menziesii
    name: Canyon gooseberry
    other_names: [Menzies' gooseberry, Coast prickly gooseberry]
    synonyms: [Grossularia menziesii]
    states: CA OR
    frequency: occasional
    plant: {form: arching, height_ft: [3, 9], spread: 1, density: sparse, thorns: always}
    leaf: {length_in: [0.6, 1.75], ratio: 1, margin: [scalloped, toothed], lobe_tip: round, sinus: 0.38, underside: hairy, scent: faint}
    flower: {color: [wine, purple, white], type: bell, size_in: 0.6, cluster: axil, count: 2, eye: white, details: long-stamens}
    fruit: {color: [purple, wine], size_in: 0.42, cluster: axil, details: [spiny, crown]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Maroon and white hanging flowers on twigs that are bristly all along their length.
      description: A loose, fiercely armed shrub of the fog belt, often seen on trail banks at the edge of redwood forest. It varies from canyon to canyon in hairiness and scent, and several local forms have been named.
      size: Usually 3 to 6 ft tall, stretching to 9 ft in shade.
      leaves: Soft, a little over ½ to 1¾ in long, with 3 to 5 scalloped lobes. Stalked glands make the underside tacky.
      flowers: A little over ½ in long, with swept-back reddish purple sepals around a short white tube of petals, from February to April.
      fruit: A purple globe nearly ½ in wide, set with stiff spines and sticky hairs.
      bark: Grayish brown, roughened by the stubs of old bristles.
      twigs: Densely prickly, with three longer spines at every joint.
      habitat: Ravines, forest openings and moist brush in the Coast Ranges north to southwestern Oregon.
    similar:
      Ribes californicum: Twigs are smooth between the joints, and the leaves are not sticky.
      Ribes roezlii: A lower mountain shrub without bristles between its spines, bearing larger red berries.
  - id: 509
    latin: Ribes missouriense
    name: Missouri gooseberry
    other_names: [Wild gooseberry]
    synonyms: [Grossularia missouriensis]
    states: AR IA IL IN KS KY MD MN MO MT ND NE NJ OH OK PA SD TN VA WI WV
    frequency: common
    plant: {form: arching, height_ft: [2, 6], spread: 1.2, density: dense, thorns: always}
    leaf: {length_in: [0.75, 2.25], margin: [scalloped, coarse, toothed], base: flat, lobe_tip: round, sinus: 0.48, underside: [hairy, green], autumn: wine, details: clustered}
    flower: {color: [white, yellow-green], type: tube, size_in: 0.7, cluster: axil, count: 3, details: long-stamens}
    fruit: {color: [purple, green, black], size_in: 0.45, cluster: axil, count: 2, details: [crown, stalked]}
    bark: {type: peeling, color: gray, inner: red-brown, twig: tan}
    account:
      look_for: Stout reddish spines and slim white flowers whose stamens hang out in a long, narrow point.
      description: The common gooseberry of Midwestern woodlots, forming waist-high tangles where cattle have grazed away its competitors. It is among the earliest native shrubs to show green in spring, and queen bumblebees cling beneath its flowers.
      size: Ordinarily 2 to 4 ft tall, with vigorous canes to 6 ft.
      leaves: In small tufts along the stem, ¾ to 2¼ in long, with 3 to 5 blunt-toothed lobes and a downy underside. They turn purplish late in fall.
      flowers: Greenish white and nearly ¾ in long counting the stamens, with narrow flaring sepals, in April and May.
      fruit: Smooth and almost ½ in wide, green with pale lines in June and dusky purple in July.
      bark: Gray to red-brown, coming off in papery flakes.
      twigs: Pale tan, with one to three spines up to ¾ in long at each joint.
      habitat: Open upland woods, bluffs, thickets and fencerows.
    similar:
      Ribes cynosbati: Berries are prickly, spines are slender, and the stamens do not protrude.
      Ribes hirtellum: A wetland shrub with few weak spines and short flowers.
  - id: 510
    latin: Ribes montigenum
    name: Mountain gooseberry
    other_names: [Gooseberry currant, Alpine prickly currant]
    synonyms: [Limnobotrya montigena, Ribes lentum]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {form: mound, height_ft: [1, 5], spread: 1.8, thorns: always}
    leaf: {length_in: [0.4, 1.5], margin: [double, toothed, scalloped], lobes: [5, 5], lobe_tip: [round, pointed], sinus: 0.75, underside: hairy, autumn: yellow, scent: faint, details: clustered}
    flower: {color: [pink, orange, yellow-green], type: open, size_in: 0.25, cluster: raceme, count: 5}
    fruit: {color: [red, orange], size_in: 0.3, cluster: raceme, count: 3, details: [hairy, crown]}
    bark: {type: peeling, color: gray-brown, twig: tan}
    account:
      look_for: A low, spiny timberline shrub with small, sticky, deeply cut leaves and bristly red berries.
      description: Few shrubs climb higher in the western mountains. It forms skirts around the bases of old spruces and whitebark pines and fills gaps in boulder fields, spreading by branches that root under the weight of the snow.
      size: Usually 1 to 2½ ft tall, rarely 5 ft, and much wider than high.
      leaves: About ½ to 1½ in long, divided almost to the base into five toothed lobes, and dull with gland-tipped hairs on both faces.
      flowers: Coral pink to yellowish saucers ¼ in wide, three to eight in a short nodding cluster from June to August.
      fruit: Orange-red, about ⅓ in across and covered in soft bristles, ripening shortly before the first snows.
      bark: Grayish brown and thinly shredding near the ground.
      twigs: Straw-colored, with one to five stiff spines at each joint and sometimes prickles between.
      habitat: Subalpine forest, talus and exposed ridges, mostly from 7,000 to 12,500 ft.
    similar:
      Ribes lacustre: Leaves are larger, shiny and nearly hairless, and the berries are black.
      Ribes cereum: Has no spines, and its leaves are scarcely lobed.
  - id: 511
    latin: Ribes nevadense
    name: Sierra currant
    other_names: [Mountain pink currant]
    states: CA NV OR
    frequency: common
    plant: {form: upright, height_ft: [3, 7], spread: 1, density: sparse}
    leaf: {length_in: [1.25, 3], margin: [scalloped, fine, double], lobe_tip: round, sinus: 0.28, color: light, underside: [green, hairy], autumn: yellow, scent: faint}
    flower: {color: [pink, red], type: bell, size_in: 0.25, cluster: raceme, count: 14, eye: white}
    fruit: {color: [blue, black], size_in: 0.3, cluster: raceme, count: 8, details: [bloom, crown]}
    bark: {type: peeling, color: gray-brown, inner: red-brown, twig: tan}
    account:
      look_for: Tight, nodding bunches of small pink flowers on a thornless shrub beside a mountain creek.
      description: An airy currant of the middle elevations, familiar in Yosemite and the giant sequoia groves. Its sepals stay upright instead of flaring, so the blossoms always look only half open.
      size: Slender-stemmed and 3 to 7 ft tall.
      leaves: Thin, bright green and 1¼ to 3 in long, with 3 to 5 shallow, rounded, finely toothed lobes, sometimes lightly hairy below.
      flowers: Rose pink with white petals, each about ¼ in long, 8 to 20 to a cluster from May to July.
      fruit: Blue-black berries ⅓ in wide, with a waxy coating and scattered glands, in August.
      bark: Grayish, splitting to show red-brown underneath.
      twigs: Light brown, pliant and free of spines or bristles.
      habitat: Stream margins, meadow edges and moist conifer forest from about 3,000 to 9,000 ft, from southern California to the Klamath Mountains.
    similar:
      Ribes sanguineum: Flowers are twice as long, with sepals that spread like a star.
      Ribes viscosissimum: Leaves are thick and very sticky, and the larger flowers are greenish white.
  - id: 512
    latin: Ribes oxyacanthoides
    name: Canadian gooseberry
    other_names: [Northern gooseberry, Bristly gooseberry, Inland gooseberry]
    synonyms: [Ribes setosum, Ribes irriguum, Ribes cognatum, Ribes hendersonii, Grossularia oxyacanthoides]
    states: CO ID MI MN MT ND NE NV OR SD UT WA WI WY
    frequency: occasional
    plant: {form: bushy, height_ft: [1.5, 6], spread: 1.3, thorns: always}
    leaf: {length_in: [0.6, 1.75], margin: [scalloped, coarse, toothed], base: flat, lobe_tip: round, sinus: 0.45, underside: hairy, autumn: red, details: clustered}
    flower: {color: [white, green, pink], type: bell, size_in: 0.38, cluster: axil, count: 2}
    fruit: {color: [purple, black, red, green], size_in: 0.42, cluster: axil}
    bark: {type: peeling, color: gray-brown, twig: tan}
    account:
      look_for: Very prickly stems bearing smooth purple berries singly or in pairs on short stalks.
      description: A tough, variable gooseberry that ranges from the shores of Lake Superior across the northern plains to the Columbia Basin. Its five races were long treated as separate species, differing mostly in flower length and in how bristly they are.
      size: Often only 1½ to 3 ft tall, but up to 6 ft in western canyons.
      leaves: Roundish, a little over ½ to 1¾ in long, with 3 to 5 round-toothed lobes. A lens shows tiny glands among the hairs beneath.
      flowers: White, greenish or blushed pink and about ⅜ in long, in May and June. The stamens are no longer than the petals.
      fruit: Nearly ½ in wide, turning reddish and then deep purple in July or August.
      bark: Gray-brown, shedding its bristles along with the outer skin.
      twigs: Yellowish gray and downy, with stout spines at the joints and usually many finer ones between.
      habitat: Rocky and sandy shores, prairie ravines, talus and creek banks.
    similar:
      Ribes hirtellum: Stems are almost unarmed, and the leaves have no glands.
      Ribes lacustre: Equally prickly, but its hairy berries hang in chains.
      Ribes inerme: Whitish, hairless twigs have few spines.
  - id: 513
    latin: Ribes roezlii
    name: Sierra gooseberry
    synonyms: [Grossularia roezlii, Ribes cruentum]
    states: CA NV OR
    frequency: common
    plant: {form: arching, height_ft: [1.5, 5], spread: 1.6, thorns: always}
    leaf: {length_in: [0.5, 1.1], margin: [scalloped, toothed], lobe_tip: round, sinus: 0.42, color: dark, underside: [hairy, green], autumn: yellow, details: clustered}
    flower: {color: [wine, red, white], type: bell, size_in: 0.7, cluster: axil, count: 2, eye: white, details: long-stamens}
    fruit: {color: [red, wine, purple], size_in: 0.6, cluster: axil, details: [spiny, crown]}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Big red berries bristling with long spines, slung beneath low, arching branches.
      description: The gooseberry most often seen along Sierra Nevada trails. Its seeds wait in the soil for decades and sprout in crowds after fire or logging. Crews once grubbed it out by the millions because it hosts white pine blister rust.
      size: About 1½ to 5 ft tall and widely spreading.
      leaves: Small and round, ½ to about 1 in long, cleft into 3 or 5 lobes with blunt teeth.
      flowers: Burgundy sepals curl back from rolled white petals on pendants nearly ¾ in long, from February in the foothills to June higher up.
      fruit: Over ½ in wide not counting the spines, turning red or purple in late summer, when chipmunks and bears take it.
      bark: Dull gray-brown and close-fitting.
      twigs: Downy, with one to three spines at a joint and no prickles between.
      habitat: Dry openings in pine and fir forest, chiefly from 3,500 to 8,500 ft.
    similar:
      Ribes menziesii: Taller, with twigs bristly between the joints.
      Ribes montigenum: Sticky leaves are more deeply cut, and the small berries have soft hairs.
  - id: 514
    latin: Ribes rotundifolium
    name: Appalachian gooseberry
    other_names: [Roundleaf gooseberry]
    synonyms: [Grossularia rotundifolia]
    states: CT DC MA MD NC NJ NY PA SC TN VA WV
    frequency: occasional
    plant: {form: arching, height_ft: [2, 5], spread: 1.3, thorns: sometimes}
    leaf: {length_in: [0.75, 2], ratio: 0.95, margin: [scalloped, toothed, coarse], base: round, lobe_tip: round, sinus: 0.38, underside: green, autumn: yellow}
    flower: {color: [green, purple, cream], type: bell, size_in: 0.4, cluster: axil, count: 2, details: long-stamens}
    fruit: {color: [purple, green], size_in: 0.33, cluster: axil, count: 2}
    bark: {type: peeling, color: gray-brown, twig: light-gray}
    account:
      look_for: A mountain gooseberry with small spines, smooth berries and stamens that jut from purplish green flowers.
      description: This modest shrub follows the Appalachian ridges from the Hudson Highlands to the Great Smokies. It is easiest to find on cool, bouldery summits of the Blue Ridge, where its thin branches trail over the rocks.
      size: Between 2 and 5 ft tall, with outward-curving stems.
      leaves: Alternate, ¾ to 2 in long and almost hairless, with 3 or 5 short, blunt lobes and a rounded or squared base.
      flowers: Slim bells about ⅜ in long with tiny cream petals, one to three on a short stalk, from April to early June.
      fruit: A prickle-free berry about ⅓ in wide, pale green until it turns dull purple in midsummer.
      bark: Brownish gray, with a thin outer layer that frays lengthwise.
      twigs: Pale and wiry; spines are under ½ in long, single or paired, and missing from many joints.
      habitat: Rocky woods, boulder fields, ledges and the edges of grassy balds.
    similar:
      Ribes cynosbati: Berries are prickly, and the softly hairy leaves are often heart-shaped at the base.
      Ribes missouriense: Spines are long and stout, and the flowers are white.
  - id: 515
    latin: Ribes sanguineum
    name: Red-flowering currant
    other_names: [Redflower currant, Pink-flowering currant, Blood currant]
    synonyms: [Ribes glutinosum]
    states: CA ID OR WA
    frequency: common
    plant: {form: upright, height_ft: [3, 13], spread: 0.85}
    leaf: {length_in: [1, 3], margin: [fine, double, scalloped], lobe_tip: round, sinus: 0.3, color: dark, underside: [hairy, pale, white-felt], autumn: yellow, scent: faint}
    flower: {color: [magenta, pink, red, white], type: tube, size_in: 0.5, cluster: raceme, count: 18, eye: white}
    fruit: {color: [blue, black], size_in: 0.33, ratio: 1.1, cluster: raceme, count: 9, details: [bloom, crown]}
    bark: {type: lenticelled, color: red-brown, twig: red-brown}
    account:
      look_for: Tassels of deep pink flowers on thornless stems, opening with the leaves in early spring.
      description: The showiest shrub of the Northwest's gray months blooms just as rufous hummingbirds arrive from the south. David Douglas sent its seed to Britain in the 1820s, and it has been a garden favorite since. Plants on the California coast have longer, paler clusters.
      size: Vase-shaped, 3 to 9 ft tall and sometimes 13 ft.
      leaves: Alternate, 1 to 3 in long, with 3 to 5 rounded, finely toothed lobes. They are matte green above, paler and downy below, and slightly resinous.
      flowers: Crimson, pink or occasionally white tubes ½ in long that flare into five points, 5 to 40 in a hanging or upright cluster, from February to May.
      fruit: Blue-black berries ⅓ in long, frosted with gray wax, in summer.
      bark: Reddish to grayish brown, with rows of small pores.
      twigs: Finely hairy, carrying large red-tinged buds in winter.
      habitat: Forest edges, clearings, road cuts and rocky slopes, from sea level to about 8,000 ft.
    similar:
      Ribes malvaceum: Leaves are thick, rough and sticky on top, and it flowers in winter on dry slopes.
      Ribes nevadense: Flowers are half the size and never flare open.
      Physocarpus capitatus: Bark shreds in strips, and white flowers form round heads.
  - id: 516
    latin: Ribes speciosum
    name: Fuchsia-flowered gooseberry
    other_names: [Fuchsiaflower gooseberry]
    synonyms: [Grossularia speciosa]
    states: CA
    frequency: common
    plant: {form: arching, height_ft: [3, 10], spread: 1.2, thorns: always}
    leaf: {type: [palmate-lobed, simple], persistence: [evergreen, deciduous], length_in: [0.5, 1.5], outline: [round, obovate], ratio: 1.15, margin: [scalloped, toothed], tip: round, base: round, stalk: 0.35, lobes: [3, 3], lobe_tip: round, sinus: 0.22, color: dark, underside: green, details: [glossy, clustered]}
    flower: {color: red, type: tube, size_in: 1.4, cluster: axil, petals: 4, count: 3, details: long-stamens}
    fruit: {color: [red, orange], size_in: 0.42, ratio: 1.2, cluster: axil, details: [spiny, crown]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Rows of slender scarlet flowers with very long stamens, hanging under spiny, arching branches.
      description: A hummingbird shrub of coastal central and southern California, unmistakable in bloom. It holds its shiny foliage through winter, and all year in damp shade, but goes leafless in summer where the soil dries out.
      size: Generally 3 to 6 ft tall, at times 10 ft.
      leaves: Leathery, glossy dark green and ½ to 1½ in long, with three slight lobes or merely a few rounded teeth.
      flowers: Four-parted red tubes, nearly 1½ in long with their stamens, mostly from January to May.
      fruit: An orange-red berry under ½ in long, thick with sticky bristles.
      bark: Gray-brown, keeping its spines for years.
      twigs: Reddish and bristly, with three rigid spines up to ¾ in long at each joint.
      habitat: Shaded canyons, oak groves and north slopes in sage scrub and chaparral, mostly below 2,000 ft.
    similar:
      Ribes californicum: Short flowers are purplish and white, and the twigs lack bristles.
      Ribes menziesii: Leaves are soft and sticky instead of glossy, and the flowers are maroon and white.
  - id: 517
    latin: Ribes triste
    name: Swamp red currant
    other_names: [Wild red currant, Northern red currant]
    states: CT IL MA ME MI MN MT ND NH NJ NY OH OR PA RI SD VT WA WI WV
    frequency: occasional
    plant: {form: arching, height_ft: [1, 3], spread: 1.8, density: sparse}
    leaf: {length_in: [2, 4], ratio: 0.85, margin: [coarse, double, toothed], lobe_tip: pointed, sinus: 0.3, color: dark, underside: [hairy, green, pale], autumn: red}
    flower: {color: [wine, green, pink], type: open, size_in: 0.2, cluster: raceme, count: 10}
    fruit: {color: red, size_in: 0.3, cluster: raceme, count: 7}
    bark: {type: peeling, color: red-brown, twig: gray-brown}
    account:
      look_for: Drooping strings of smooth, translucent red berries on a low shrub with no prickles or odor.
      description: A straggler of cold, wet northern forest whose stems lie in the moss and take root, sending up only a few leafy shoots. The fruit hides beneath the foliage. The garden red currant, which escapes near towns, stands more erect and has yellow-green flowers.
      size: Knee-high as a rule, from 1 to 3 ft.
      leaves: Alternate and 2 to 4 in long, with 3 or 5 broad, forward-pointing lobes and coarse teeth. The underside is often downy but has no resin dots.
      flowers: Flat, dull pink to greenish purple and under ¼ in wide, hanging from the previous year's wood in May and June.
      fruit: Shiny, hairless and about ⅓ in across, coloring in July.
      bark: Reddish to purplish brown, loosening in thin strips.
      twigs: Limber and gray-brown, slightly hairy in their first season.
      habitat: Cedar and tamarack swamps, springy woods and shaded stream banks.
    similar:
      Ribes glandulosum: Leaves smell skunky, and bristly berries are held upright.
      Ribes americanum: Leaves carry golden resin dots, and the berries are black.
      Viburnum edule: Also has lobed leaves and red fruit, but the leaves are opposite.
  - id: 518
    latin: Ribes velutinum
    name: Desert gooseberry
    other_names: [Plateau gooseberry]
    synonyms: [Grossularia velutina, Ribes gooddingii]
    states: AZ CA ID MT NV OR UT WA
    frequency: occasional
    plant: {form: arching, height_ft: [2, 6], spread: 1.2, density: dense, thorns: always}
    leaf: {length_in: [0.25, 0.8], margin: [scalloped, toothed], lobe_tip: round, sinus: 0.55, color: gray-green, underside: [hairy, green], autumn: yellow, details: clustered}
    flower: {color: [cream, yellow, white, pink], type: bell, size_in: 0.25, cluster: axil, count: 3}
    fruit: {color: [purple, yellow, wine], size_in: 0.25, cluster: axil, details: [hairy, crown]}
    bark: {type: peeling, color: gray, twig: light-gray}
    account:
      look_for: Fingernail-sized lobed leaves and velvety little berries on rigid, spiny, down-curved branches.
      description: A gooseberry of the Great Basin that grows far from any water, often tucked against a rock outcrop or under a juniper. Its interlocking stems give cover to quail and woodrats.
      size: A dense tangle 2 to 6 ft high.
      leaves: Only ¼ to about ¾ in long, grayish green and usually finely hairy, deeply split into 3 or 5 lobes with a few rounded teeth.
      flowers: Pale yellow, whitish or pinkish, about ¼ in long and short-tubed, one to three together from March to June.
      fruit: Rather dry and ¼ in wide, usually soft-hairy, changing from yellow to purple or dark red.
      bark: Weathered gray and somewhat shreddy.
      twigs: Stout and pale, mostly with one straight, needle-like spine at each leaf tuft.
      habitat: Sagebrush slopes, lava rock and pinyon-juniper woodland, up to about 8,500 ft.
    similar:
      Ribes cereum: Spineless, with barely lobed leaves and red berries.
      Ribes montigenum: Grows higher, with several spines at a joint and saucer-shaped pink flowers.
  - id: 519
    latin: Ribes viscosissimum
    name: Sticky currant
    states: AZ CA CO ID MT NV OR UT WA WY
    frequency: common
    plant: {form: bushy, height_ft: [3, 6.5], spread: 1.1}
    leaf: {length_in: [1.25, 3.25], ratio: 0.85, margin: [scalloped, double, toothed], lobe_tip: round, sinus: 0.27, underside: hairy, autumn: yellow, scent: strong}
    flower: {color: [white, green, pink], type: bell, size_in: 0.6, cluster: raceme, count: 7, posture: null}
    fruit: {color: [black, blue], size_in: 0.42, ratio: 1.25, cluster: raceme, count: 4, details: [hairy, crown]}
    bark: {type: peeling, color: red-brown, twig: tan}
    account:
      look_for: Soft, round-lobed leaves so gummy that they cling to the fingers, on a shrub without spines.
      description: Gland-tipped hairs cover this mountain currant from shoot to berry, catching dust and small insects and giving off a resinous smell. It is most plentiful in the first decades after a forest fire, rising from long-buried seed.
      size: Loosely branched and mostly 3 to 6½ ft tall.
      leaves: Alternate, 1¼ to 3¼ in long and heart-based, with 3 or 5 shallow lobes, scalloped edges and sunken veins.
      flowers: Broad tubular bells over ½ in long, greenish white or flushed pink, in short clusters from May to July.
      fruit: Oval, bluish black and nearly ½ in long, seedy and usually sticky, maturing in August.
      bark: Reddish brown, becoming shreddy after a few years.
      twigs: Thick and clammy when young, later smooth and tan.
      habitat: Open conifer and aspen woods, burns and rocky slopes, from about 3,000 to 10,000 ft.
    similar:
      Ribes cereum: Leaves are much smaller, flowers are narrow tubes, and berries are red.
      Physocarpus malvaceus: Leaves are dry to the touch, and the fruit is a pair of small dry pods.
