- id: 1930-kim-jwa-jin-dies
  year: 1930
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: khs
    reference: '2333400730000'
  texts:
    ko:
      title: 김좌진 순국
      summary: '1920년 청산리에서 독립군을 이끌고 일본군과 싸운 김좌진 장군이 만주에서 총에 맞아 숨졌습니다. 천안 독립기념관은 그의 부대와 청산리 전투를 전시로 전합니다.'
    en:
      title: General Kim Jwa-jin is killed
      summary: Kim Jwa-jin, who had led Korean independence fighters against Japanese troops at Cheongsan-ri in 1920, was shot dead in Manchuria. The Independence Hall of Korea in Cheonan tells the story of his army and its best-known battle.
    ja:
      title: 金佐鎮が死去
      summary: '1920年に青山里で独立軍を率いて日本軍と戦った金佐鎮が、満州で銃撃されて亡くなりました。天安の独立記念館が、その部隊と青山里の戦いを展示で伝えています。'
    zh-Hans:
      title: 金佐镇遇害
      summary: '1920年在青山里率独立军与日军作战的金佐镇将军在中国东北遭枪击身亡。天安的独立纪念馆通过展览介绍他的部队和青山里战斗。'
    es:
      title: Matan al general Kim Jwa-jin
      summary: Kim Jwa-jin, que en 1920 había dirigido a los independentistas coreanos contra tropas japonesas en Cheongsan-ri, murió a tiros en Manchuria. El Salón de la Independencia, en Cheonan, cuenta la historia de su ejército y de aquella batalla.
    pt:
      title: O general Kim Jwa-jin é morto
      summary: Kim Jwa-jin, que em 1920 liderara combatentes coreanos contra tropas japonesas em Cheongsan-ri, foi morto a tiros na Manchúria. O Memorial da Independência, em Cheonan, conta a história de seu exército e daquela batalha.
    vi:
      title: Tướng Kim Jwa-jin bị sát hại
      summary: Kim Jwa-jin, người chỉ huy quân độc lập đánh quân Nhật ở Cheongsan-ri năm 1920, bị bắn chết tại Mãn Châu. Nhà tưởng niệm Độc lập ở Cheonan trưng bày về đội quân của ông và trận đánh nổi tiếng nhất của họ.
    th:
      title: นายพลคิมจวาจินถูกสังหาร
      summary: คิมจวาจิน ผู้นำกองทัพกู้เอกราชสู้กับทหารญี่ปุ่นที่ชองซันรีใน ค.ศ. 1920 ถูกยิงเสียชีวิตในแมนจูเรีย หออนุสรณ์เอกราชที่ชอนันจัดแสดงเรื่องราวกองทัพของเขาและการรบครั้งที่โด่งดังที่สุด
    id:
      title: Jenderal Kim Jwa-jin terbunuh
      summary: Kim Jwa-jin, yang pada 1920 memimpin pejuang kemerdekaan melawan tentara Jepang di Cheongsan-ri, tewas ditembak di Manchuria. Balai Kemerdekaan Korea di Cheonan menuturkan kisah pasukannya dan pertempuran mereka yang paling terkenal.
