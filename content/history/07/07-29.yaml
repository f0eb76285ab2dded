- id: 1790-birth-of-king-sunjo
  year: 1790
  calendar: gregorian
  lunarDate: { year: 1790, month: 6, day: 18 }
  placeIds: [tour-126511]
  source:
    dataset: annals
    reference: wva_11406018_001
  texts:
    ko:
      title: 순조가 태어나다
      summary: 첫아들을 잃은 정조가 오래 기다리던 후계자를 얻었으니, 열 해 뒤 왕위에 오르는 순조입니다. 그가 태어난 집복헌은 창경궁 안쪽에 자리하고 있습니다.
    en:
      title: The future King Sunjo is born
      summary: King Jeongjo, who had lost his first son, at last gained the heir who would take the throne ten years later as Sunjo. The birth took place at Jipbokheon, a residence deep inside Changgyeonggung Palace.
    ja:
      title: 純祖の誕生
      summary: 長男を亡くしていた正祖に、十年後に純祖として即位する待望の世継ぎが生まれました。誕生の場となった集福軒は、昌慶宮の奥にあります。
    zh-Hans:
      title: 纯祖诞生
      summary: 痛失长子的正祖终于得到继承人，也就是十年后即位的纯祖。他出生的集福轩位于昌庆宫深处。
    es:
      title: Nace el futuro rey Sunjo
      summary: El rey Jeongjo, que había perdido a su primogénito, tuvo por fin al heredero que reinaría diez años después como Sunjo. Nació en Jipbokheon, una residencia del interior del Palacio Changgyeonggung.
    pt:
      title: Nasce o futuro rei Sunjo
      summary: O rei Jeongjo, que perdera o primogênito, teve enfim o herdeiro que reinaria dez anos depois como Sunjo. O nascimento ocorreu em Jipbokheon, residência no interior do Palácio Changgyeonggung.
    vi:
      title: Vua Sunjo chào đời
      summary: Sau khi mất con đầu lòng, vua Jeongjo có được người nối dõi, mười năm sau lên ngôi là Sunjo. Hoàng tử sinh tại Jipbokheon, nằm sâu trong Cung điện Changgyeonggung.
    th:
      title: พระเจ้าซุนโจประสูติ
      summary: พระเจ้าชองโจซึ่งเสียโอรสองค์แรกไป ได้ทายาทที่จะขึ้นครองราชย์เป็นพระเจ้าซุนโจในสิบปีต่อมา พระองค์ประสูติที่ตำหนักชิปบกฮอนด้านในพระราชวังชังกยองกุง
    id:
      title: Calon Raja Sunjo lahir
      summary: Raja Jeongjo, yang kehilangan putra pertamanya, akhirnya mendapat pewaris yang naik takhta sepuluh tahun kemudian sebagai Sunjo. Ia lahir di Jipbokheon, kediaman di bagian dalam Istana Changgyeonggung.
