- id: 1882-treaty-with-the-united-states
  year: 1882
  calendar: gregorian
  lunarDate: { year: 1882, month: 4, day: 6 }
  placeIds: [tour-264512, tour-947611]
  source:
    dataset: wikidata
    reference: Q697104
  texts:
    ko:
      title: 조미 수호 통상 조약
      summary: 조선이 제물포에서 미국과 조약을 맺어 서양 나라와 처음으로 국교를 열었습니다. 천막을 치고 조인식을 한 자리는 인천 차이나타운 위쪽 언덕으로, 지금 표지석이 서 있습니다.
    en:
      title: Korea's first treaty with a Western nation
      summary: Joseon signed a treaty of amity and commerce with the United States at Jemulpo, today's Incheon, opening relations with the West. A marker on the hill at the top of Chinatown shows where the envoys met in a tent.
    ja:
      title: 朝米修好通商条約
      summary: 朝鮮は現在の仁川にあたる済物浦でアメリカと条約を結び、西洋の国と初めて国交を開きました。天幕を張って調印した場所はチャイナタウンの上の丘で、いまは石碑が立っています。
    zh-Hans:
      title: 朝美修好通商条约
      summary: 朝鲜在济物浦，即今天的仁川，与美国签订条约，首次同西方国家建交。当年搭帐篷签约的地点在中华街上方的山坡，如今立有标石。
    es:
      title: Primer tratado con un país occidental
      summary: Joseon firmó un tratado de amistad y comercio con Estados Unidos en Jemulpo, la actual Incheon, y abrió relaciones con Occidente. Una estela en lo alto del Barrio Chino señala dónde se reunieron los enviados bajo una carpa.
    pt:
      title: Primeiro tratado com um país ocidental
      summary: Joseon assinou um tratado de amizade e comércio com os Estados Unidos em Jemulpo, a atual Incheon, abrindo relações com o Ocidente. Um marco no alto de Chinatown indica onde os enviados se reuniram numa tenda.
    vi:
      title: Hiệp ước đầu tiên với phương Tây
      summary: Joseon ký hiệp ước hữu nghị và thương mại với Mỹ tại Jemulpo, tức Incheon ngày nay, mở quan hệ với phương Tây. Một tấm bia trên đồi phía trên Phố Tàu đánh dấu nơi các sứ thần gặp nhau trong lều.
    th:
      title: สนธิสัญญาแรกกับชาติตะวันตก
      summary: โชซอนลงนามสนธิสัญญาไมตรีและการค้ากับสหรัฐอเมริกาที่เชมุลโพหรืออินชอนในปัจจุบัน เปิดความสัมพันธ์กับตะวันตก ศิลาบนเนินเหนือไชนาทาวน์บอกจุดที่คณะทูตพบกันในกระโจม
    id:
      title: Perjanjian pertama dengan negara Barat
      summary: Joseon meneken perjanjian persahabatan dan perdagangan dengan Amerika Serikat di Jemulpo, kini Incheon, membuka hubungan dengan Barat. Batu penanda di bukit di atas Pecinan menunjukkan tempat para utusan bertemu di dalam tenda.
