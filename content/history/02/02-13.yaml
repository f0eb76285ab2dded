- id: 1735-crown-prince-sado-born
  year: 1735
  calendar: gregorian
  lunarDate: { year: 1735, month: 1, day: 21 }
  placeIds: [tour-126511, tour-127447]
  source:
    dataset: annals
    reference: wua_11101021_001
  texts:
    ko:
      title: 사도세자 탄생
      summary: 영조가 오래 기다리던 아들, 훗날의 사도세자가 창경궁 집복헌에서 태어났습니다. 27년 뒤 그는 같은 궁에서 아버지의 명으로 뒤주에 갇혀 숨졌고, 지금은 화성 융릉에 잠들어 있습니다.
    en:
      title: Crown Prince Sado is born
      summary: King Yeongjo's long-awaited son, later known as Crown Prince Sado, was born at Changgyeonggung Palace. Twenty-seven years later he died in the same palace, shut in a rice chest on his father's orders, and he now lies at Yungneung.
    ja:
      title: 思悼世子が誕生
      summary: 英祖が待ち望んだ息子、のちの思悼世子が昌慶宮で生まれました。27年後、同じ宮殿で父の命により米びつに閉じ込められて亡くなり、いまは隆陵に眠っています。
    zh-Hans:
      title: 思悼世子诞生
      summary: 英祖期盼已久的儿子，即后来的思悼世子，在昌庆宫出生。二十七年后，他在同一座宫殿被父亲下令关进米柜而死，如今长眠于隆陵。
    es:
      title: Nace el príncipe Sado
      summary: El ansiado hijo del rey Yeongjo, luego conocido como príncipe heredero Sado, nació en el Palacio Changgyeonggung. Veintisiete años después murió allí mismo, encerrado en un arcón de arroz por orden de su padre, y hoy yace en Yungneung.
    pt:
      title: Nasce o príncipe Sado
      summary: O tão esperado filho do rei Yeongjo, depois conhecido como príncipe herdeiro Sado, nasceu no Palácio Changgyeonggung. Vinte e sete anos mais tarde, morreu ali mesmo, trancado numa arca de arroz por ordem do pai, e hoje repousa em Yungneung.
    vi:
      title: Thế tử Sado chào đời
      summary: Người con trai mà vua Yeongjo mong đợi bấy lâu, sau này là Thế tử Sado, chào đời ở Cung điện Changgyeonggung. Hai mươi bảy năm sau, cũng tại đây, ông chết vì bị cha ra lệnh nhốt trong hòm gạo, và nay yên nghỉ ở lăng Yungneung.
    th:
      title: องค์ชายซาโดประสูติ
      summary: พระโอรสที่พระเจ้ายองโจรอคอยมานาน ซึ่งต่อมาคือรัชทายาทซาโด ประสูติที่พระราชวังชางกยองกุง อีก 27 ปีต่อมาพระองค์สิ้นพระชนม์ในวังเดียวกันเพราะพระบิดาสั่งขังในหีบข้าว และปัจจุบันพระศพอยู่ที่สุสานยุงนึง
    id:
      title: Putra Mahkota Sado lahir
      summary: Putra yang lama dinanti Raja Yeongjo, kelak dikenal sebagai Putra Mahkota Sado, lahir di Istana Changgyeonggung. Dua puluh tujuh tahun kemudian ia wafat di istana yang sama, dikurung dalam peti beras atas perintah ayahnya, dan kini dimakamkan di Yungneung.
