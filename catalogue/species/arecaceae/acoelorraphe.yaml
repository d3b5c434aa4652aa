species:
  - id: 52
    latin: Acoelorraphe wrightii
    name: Paurotis palm
    other_names: [Everglades palm, Silver saw palmetto]
    synonyms: [Acoelorrhaphe wrightii, Paurotis wrightii]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: palm, height_ft: [12, 30], spread: 0.75, bare_trunk: 0.65, stems: 7, thorns: sometimes}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [20, 36], stalk: 1.2, sinus: 0.6, color: light, underside: [pale, white-felt], details: spiny-stalk}
    flower: {color: [cream, white, yellow-green], type: star, size_in: 0.1, cluster: panicle, petals: 3, posture: erect}
    fruit: {type: berry, color: [black, orange], size_in: 0.35, ratio: 1, cluster: panicle, stalk_color: orange}
    bark: {type: thatched, color: red-brown, relief: fine}
    account:
      look_for: A tight clump of tall, thin, fiber-wrapped trunks, topped by fan leaves with orange teeth along their stalks.
      description: Florida's only native palm that makes a cluster of tree-sized stems. New shoots keep rising from the base, so a clump carries foliage at every height. Wild stands are easily seen along the road to Flamingo in Everglades National Park, and it is widely planted farther north.
      size: Stems are 12 to 25 ft tall, rarely 30 ft, and only 2 to 6 in thick.
      leaves: Stiff fans 2 to 3 ft across, cut more than halfway into narrow segments, light green above and silvery beneath.
      flowers: Tiny and cream or greenish, on slender branched stalks that reach beyond the leaves in late spring.
      fruit: Round, about ⅓ in wide, passing from green through orange to black by fall.
      bark: Hidden under red-brown matting and old leaf bases.
      twigs: The stems do not branch. The yard-long leafstalks carry stout, curved teeth.
      habitat: Fresh and slightly brackish marshes, tree islands and the inland edge of the mangroves.
    similar:
      Serenoa repens: Stems usually creep along the ground, and the leafstalk teeth are much finer.
      Thrinax radiata: Has a single trunk, toothless leafstalks and white fruit.
