- id: 1970-death-of-jeon-tae-il
  year: 1970
  calendar: gregorian
  placeIds: [tour-129507]
  source:
    dataset: tourapi
    reference: '2762867'
  texts:
    ko:
      title: 전태일, 근로기준법 준수를 외치다
      summary: 스물두 살의 재단사 전태일이 평화시장 앞에서 근로기준법을 지키라고 외치며 분신해 숨졌습니다. 한국 노동운동의 전환점이 된 그 자리의 청계천 다리에 그의 동상이 있습니다.
    en:
      title: Jeon Tae-il dies for workers' rights
      summary: Garment cutter Jeon Tae-il, aged twenty-two, took his own life in protest outside Pyeonghwa Market, demanding that labour laws be obeyed. His death galvanised Korea's labour movement, and his statue stands on the Cheonggyecheon bridge beside the spot.
    ja:
      title: 全泰壱、労働者の権利を訴える
      summary: 二十二歳の裁断師、全泰壱が平和市場の前で労働法の順守を叫び、抗議の末に自ら命を絶ちました。労働運動の転機となったその場所の清渓川の橋に、銅像があります。
    zh-Hans:
      title: 全泰壹为劳工权益献身
      summary: 二十二岁的裁剪工全泰壹在和平市场前高呼遵守劳动法，以死抗争。此事成为韩国劳工运动的转折点，事发地旁的清溪川桥上立有他的铜像。
    es:
      title: Jeon Tae-il muere por los derechos obreros
      summary: El sastre Jeon Tae-il, de veintidós años, se inmoló ante el mercado Pyeonghwa exigiendo cumplir las leyes laborales. Su muerte impulsó el movimiento obrero, y su estatua está en el puente vecino del Cheonggyecheon.
    pt:
      title: Jeon Tae-il morre pelos direitos trabalhistas
      summary: O alfaiate Jeon Tae-il, de vinte e dois anos, imolou-se diante do mercado Pyeonghwa exigindo o cumprimento das leis trabalhistas. Sua morte impulsionou o movimento operário, e sua estátua fica na ponte vizinha do Cheonggyecheon.
    vi:
      title: Jeon Tae-il hy sinh vì người lao động
      summary: Thợ cắt may Jeon Tae-il, hai mươi hai tuổi, lấy cái chết để đòi tuân thủ luật lao động trước chợ Pyeonghwa. Sự kiện thức tỉnh phong trào công nhân, và tượng anh đứng trên cây cầu Cheonggyecheon gần đó.
    th:
      title: ชอนแทอิลสละชีพเพื่อสิทธิแรงงาน
      summary: ช่างตัดผ้าชอนแทอิลวัยยี่สิบสองปลิดชีพประท้วงหน้าตลาดพยองฮวาเพื่อเรียกร้องให้เคารพกฎหมายแรงงาน เหตุนี้ปลุกขบวนการแรงงาน และรูปปั้นของเขาอยู่บนสะพานชองกเยชอนใกล้จุดนั้น
    id:
      title: Jeon Tae-il wafat demi hak buruh
      summary: Pemotong kain Jeon Tae-il, dua puluh dua tahun, mengakhiri hidupnya di depan Pasar Pyeonghwa untuk menuntut penegakan hukum perburuhan. Kematiannya menggugah gerakan buruh, dan patungnya berdiri di jembatan Cheonggyecheon di dekatnya.
