- id: 2002-first-world-cup-win
  year: 2002
  calendar: gregorian
  placeIds: [tour-775394]
  source:
    dataset: kowiki-day-page
    reference: '06-04'
  texts:
    ko:
      title: 월드컵 첫 승
      summary: 한국 축구 대표팀이 부산에서 황선홍과 유상철의 골로 폴란드를 2 대 0으로 꺾고, 첫 출전 48년 만에 월드컵 첫 승을 거두었습니다. 광화문 일대를 메운 붉은 옷의 거리 응원은 4강까지 이어졌습니다.
    en:
      title: Korea's first World Cup win
      summary: Goals by Hwang Sun-hong and Yoo Sang-chul beat Poland two to nil in Busan, Korea's first World Cup victory in forty-eight years of trying. Crowds in red filled the streets at Gwanghwamun and kept growing as the team reached the semi-finals.
    ja:
      title: ワールドカップ初勝利
      summary: 韓国代表が釜山で黄善洪と柳想鉄のゴールによりポーランドを2対0で破り、初出場から48年でワールドカップ初勝利を挙げました。光化門一帯を埋めた赤い服の街頭応援は、準決勝まで続きました。
    zh-Hans:
      title: 世界杯首胜
      summary: 韩国队在釜山凭借黄善洪和柳想铁的进球以二比零战胜波兰，在首次参赛四十八年后赢得世界杯首胜。身穿红衣的人群挤满光化门一带，街头助威一直持续到半决赛。
    es:
      title: Primera victoria de Corea en un Mundial
      summary: Los goles de Hwang Sun-hong y Yoo Sang-chul derrotaron a Polonia por dos a cero en Busan, primer triunfo mundialista de Corea en cuarenta y ocho años. Multitudes de rojo llenaron Gwanghwamun y siguieron creciendo hasta las semifinales.
    pt:
      title: Primeira vitória da Coreia em Copas
      summary: Gols de Hwang Sun-hong e Yoo Sang-chul derrotaram a Polônia por dois a zero em Busan, a primeira vitória coreana em Copas em quarenta e oito anos. Multidões de vermelho lotaram Gwanghwamun e só cresceram até a semifinal.
    vi:
      title: Trận thắng World Cup đầu tiên
      summary: Hwang Sun-hong và Yoo Sang-chul ghi bàn giúp Hàn Quốc hạ Ba Lan hai không ở Busan, trận thắng World Cup đầu tiên sau bốn mươi tám năm. Biển người áo đỏ phủ kín Gwanghwamun và ngày càng đông khi đội vào tới bán kết.
    th:
      title: ชัยชนะแรกในฟุตบอลโลก
      summary: ประตูของฮวังซอนฮงและยูซังชอลพาเกาหลีใต้ชนะโปแลนด์สองต่อศูนย์ที่ปูซาน เป็นชัยชนะแรกในฟุตบอลโลกหลังรอมา 48 ปี กองเชียร์เสื้อแดงเต็มถนนย่านควังฮวามุนและเพิ่มขึ้นเรื่อย ๆ จนทีมเข้ารอบรองชนะเลิศ
    id:
      title: Kemenangan pertama Korea di Piala Dunia
      summary: Gol Hwang Sun-hong dan Yoo Sang-chul menundukkan Polandia dua kosong di Busan, kemenangan pertama Korea di Piala Dunia setelah empat puluh delapan tahun. Lautan suporter berbaju merah memenuhi Gwanghwamun dan terus membesar hingga semifinal.
