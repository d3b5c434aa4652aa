shared:
  leaf: {type: simple, arrangement: opposite, base: wedge}
  flower: {color: [yellow-green, yellow]}
  fruit: {type: berry, cluster: axil}
species:
  - id: 620
    latin: Forestiera acuminata
    name: Swamp privet
    other_names: [Eastern swampprivet]
    states: AL AR FL GA IL IN KS KY LA MO MS OK SC TN TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: arching, height_ft: [8, 35], spread: 1, stems: 5, thorns: sometimes}
    leaf: {persistence: deciduous, length_in: [1.5, 4.5], outline: [elliptic, diamond, ovate, lance], ratio: 2.7, margin: [fine, entire], tip: taper, veins: looping, stalk: 0.18, color: light, underside: green, autumn: yellow}
    flower: {color: [yellow, yellow-green], type: brush, size_in: 0.5, cluster: axil, details: bare-twig}
    fruit: {color: [purple, black, wine], size_in: 0.65, ratio: 2.4, count: 3, details: curved}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Paired leaves drawn to a long point at both ends, on leaning stems in a river swamp.
      description: A straggling shrub or small tree that survives months of flooding, forming a tangled layer beneath willow, silver maple and cypress. Stems pressed into the mud take root. Its flowers put a yellow mist over the bottomlands before anything is in leaf, and wood ducks and catfish take the fallen fruit.
      size: Usually 8 to 20 ft tall, rarely 35 ft, with several trunks in a clump.
      leaves: Opposite, thin and slender-stalked, 1½ to 4½ in long, with a few small teeth beyond the middle or none. They are hairless, about 1 in wide and often nearly diamond-shaped.
      flowers: Fragrant and without petals, in small yellow tufts along bare twigs from February to April. Male plants are the showier, and the females bear looser clusters about 1 in long.
      fruit: Narrow, often slightly curved and ½ to 1 in long, turning dull reddish or brownish purple and dropping by early summer.
      bark: Thin and gray-brown, smooth or a little warty, and slightly ridged with age.
      twigs: Slim and light brown with raised, pale pores and tiny round buds. Short side shoots can be stiff and pointed.
      habitat: Sloughs, oxbows and muddy riverbanks, most plentiful in the Mississippi Valley.
    similar:
      Forestiera ligustrina: Leaves are blunt and under 2 in long, and it blooms in late summer on drier ground.
      Cephalanthus occidentalis: Leaves are larger, glossy and often in threes, with ball-shaped flower heads.
      Ilex decidua: Leaves are alternate and blunt, and the fruit is red.
  - id: 621
    latin: Forestiera angustifolia
    name: Narrowleaf forestiera
    other_names: [Texas swampprivet, Panalero, Desert olive, Narrowleaf elbowbush]
    states: TX
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 12], spread: 1.1, density: dense}
    leaf: {arrangement: [opposite, whorled], persistence: [evergreen, deciduous], length_in: [0.4, 1.3], outline: [linear, oblanceolate], ratio: 5.5, margin: entire, tip: round, veins: faint, stalk: 0.04, color: gray-green, underside: green, details: [clustered, rolled]}
    fruit: {color: [black, purple], size_in: 0.3, ratio: 1.7, count: 3, details: curved}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A dense, thornless brushland shrub with tiny, narrow leaves in pairs and tufts on stiff, square-set twigs.
      description: Despite the book name of swampprivet, this is a plant of dry South Texas thorn scrub. It keeps most of its foliage except in hard drought or cold. Bees work its very early flowers, deer browse the shoots, and quail and white-winged doves feed on the fruit.
      size: Usually 3 to 8 ft tall and rounded, seldom 12 ft.
      leaves: Opposite or bunched on short spurs, about ½ to 1¼ in long and under ¼ in wide, blunt, hairless and dotted with minute pores beneath.
      flowers: Greenish yellow and without petals, in little knots along the twigs in late winter and spring.
      fruit: Egg-shaped, slightly curved and about ⅓ in long, ripening purple-black on female plants by early summer.
      bark: Smooth and gray, even on old stems.
      twigs: Pale and rigid, branching at wide angles.
      habitat: Dry limestone hills, arroyos and coastal brush, from the Gulf west to Big Bend.
    similar:
      Forestiera pubescens: Leaves are broader and finely toothed, and fall in winter.
      Lycium berlandieri: Leaves are alternate or tufted on thorny twigs, and the berries are red.
  - id: 622
    latin: Forestiera ligustrina
    name: Glade privet
    other_names: [Upland swampprivet, Upland forestiera]
    states: AL FL GA KY LA MS SC TN TX
    frequency: scarce
    plant: {habit: shrub, form: bushy, height_ft: [4, 13], spread: 1, stems: 6}
    leaf: {persistence: deciduous, length_in: [0.8, 2], outline: [elliptic, obovate, ovate], ratio: 2, margin: [fine, scalloped, entire], tip: [round, acute], veins: looping, stalk: 0.15, color: green, underside: [hairy, green], autumn: yellow}
    fruit: {color: [blue, black], size_in: 0.3, ratio: 1.4, count: 2, details: bloom}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: A twiggy shrub of limestone ground with small, blunt, finely toothed paired leaves and flowers in late summer.
      description: This native rings the cedar glades of middle Tennessee and turns up on limy outcrops across the South. It is the odd one of its genus in blooming while in full leaf. It is easily mistaken for the invasive Chinese privet, which has untoothed leaves and showy white flower clusters.
      size: Usually 4 to 10 ft tall, occasionally 13 ft, with wide-spreading branches.
      leaves: Opposite, dull green and ¾ to 2 in long, with tiny rounded teeth and usually some down beneath.
      flowers: Minute and greenish yellow, lacking petals, tucked at the leaf bases from July to September.
      fruit: Blue-black, oval and about ⅓ in long, almost stalkless, ripening in fall.
      bark: Thin, gray and nearly smooth.
      twigs: Slender, stiff and short-hairy, in widely angled pairs.
      habitat: Glade edges, rocky woods, river bluffs and hammocks over limestone or shell.
    similar:
      Forestiera acuminata: Leaves are long-pointed and twice the size, and it grows in swamps.
      Symphoricarpos orbiculatus: A lower shrub with untoothed leaves, shredding bark and purplish pink berries.
  - id: 623
    latin: Forestiera pubescens
    name: Desert olive
    other_names: [Elbowbush, Stretchberry, New Mexico olive, New Mexico privet, Spring herald]
    synonyms: [Forestiera neomexicana]
    states: AZ CA CO NM NV OK TX UT
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 15], spread: 1.1, density: dense, thorns: sometimes}
    leaf: {persistence: deciduous, length_in: [0.5, 1.8], outline: [elliptic, oblanceolate, obovate, ovate], ratio: 2.3, margin: [fine, scalloped, entire], tip: [round, acute], veins: faint, stalk: 0.14, color: light, underside: [green, hairy], autumn: yellow}
    flower: {type: brush, size_in: 0.35, cluster: axil, details: bare-twig}
    fruit: {color: [blue, black, purple], size_in: 0.28, ratio: 1.5, count: 5, details: bloom}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: Pale twigs that branch in pairs at right angles, with small bright leaves and bunches of dusty blue fruit.
      description: Among the first shrubs to bloom each year in the Southwest. In Texas, where it is called elbowbush, it is a low, arching tangle with downy leaves. From New Mexico to California it is hairless and upright, forming tall thickets under the cottonwoods.
      size: Usually 4 to 10 ft tall, sometimes treelike and 15 ft.
      leaves: Opposite or tufted on spurs, about ½ to 1¾ in long, blunt and minutely toothed or nearly smooth-edged. They go bright yellow before dropping.
      flowers: Small yellow-green bursts of stamens with no petals, on bare wood from February to April.
      fruit: Oval, about ¼ in long and blue-black or purple under a waxy film, on female plants from June to September.
      bark: Smooth and light gray to tan.
      twigs: Stiff and gray, the short ones sometimes almost spiny.
      habitat: Stream banks, springs, canyon floors and brushy pastures, up to about 7,000 ft.
    similar:
      Forestiera angustifolia: Leaves are very narrow, untoothed and mostly evergreen.
      Shepherdia argentea: The paired leaves are silvery on both sides, and the fruit is red.
  - id: 624
    latin: Forestiera segregata
    name: Florida privet
    other_names: [Florida swampprivet, Inkbush]
    synonyms: [Forestiera porulosa]
    states: FL GA SC
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 20], spread: 0.75, density: dense}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.7, 2.3], outline: [elliptic, oblanceolate, obovate], ratio: 2.8, margin: entire, tip: [round, acute], veins: faint, stalk: 0.06, color: dark, underside: green, details: glossy}
    fruit: {color: [black, blue, purple], size_in: 0.3, ratio: 1.4, count: 3}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: Small, glossy, almost stalkless leaves in pairs on pale twigs, pricked with tiny dots underneath.
      description: A densely twiggy coastal shrub that shrugs off salt wind and is often clipped into native hedges. It is nearly evergreen, dropping its old leaves in winter just as the flowers and new growth appear. Warblers and vireos hunt the insects drawn to its bloom. A dwarf form lives in the pine rocklands near Miami.
      size: Usually 4 to 12 ft tall, rarely a tree of 20 ft.
      leaves: Opposite, ¾ to 2¼ in long, firm, hairless and untoothed, with a blunt tip and a tapered base.
      flowers: Greenish yellow and petalless, in little clusters along the twigs from winter to early spring.
      fruit: Olive-shaped, blue-black and about ⅓ in long, with staining juice, in spring and summer.
      bark: Light gray and thin, roughened by pores.
      twigs: Rigid and hairless, with many short side branches.
      habitat: Coastal hammocks, shell mounds, marsh edges and limestone pinelands.
    similar:
      Viburnum obovatum: Leaves are often faintly toothed near the tip, and the white flowers come in flat clusters.
      Eugenia foetida: The paired leaves are aromatic, and the flowers have white petals.
      Ilex vomitoria: Leaves are alternate and scalloped, and the fruit is red.
