- id: 1962-first-national-treasures
  year: 1962
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-128162, tour-129534]
  source:
    dataset: khs
    reference: '1111100010000'
  texts:
    ko:
      title: 숭례문, 국보 제1호가 되다
      summary: 그해 제정된 문화재보호법에 따라 백여 건의 유산이 한꺼번에 국보로 지정되었습니다. 숭례문이 제1호, 탑골공원의 원각사지 십층석탑이 제2호였으나, 번호는 순위가 아니며 지금은 쓰지 않습니다.
    en:
      title: Sungnyemun heads the National Treasure list
      summary: More than a hundred National Treasures were designated at once under a new heritage law. Sungnyemun Gate was number one and the marble pagoda in Tapgol Park number two, though the numbers, now retired, were never a ranking.
    ja:
      title: 崇礼門が国宝第一号に
      summary: 新しい文化財保護法のもと、百件余りが一斉に国宝に指定されました。崇礼門が第一号、タプコル公園の大理石の塔が第二号でしたが、番号は順位ではなく、今は使われていません。
    zh-Hans:
      title: 崇礼门成为第一号国宝
      summary: 根据新的文物保护法，一百多项遗产同时被指定为国宝。崇礼门是第一号，塔谷公园的大理石塔是第二号，不过编号并非排名，现已停用。
    es:
      title: Sungnyemun encabeza los Tesoros Nacionales
      summary: Una nueva ley de patrimonio permitió declarar de una vez más de cien Tesoros Nacionales. La puerta Sungnyemun fue el primero y la pagoda de mármol del parque Tapgol el segundo, aunque los números, ya retirados, no indicaban rango.
    pt:
      title: Sungnyemun abre a lista de Tesouros Nacionais
      summary: Sob uma nova lei do patrimônio, mais de cem Tesouros Nacionais foram declarados de uma vez. O portão Sungnyemun foi o primeiro e o pagode de mármore do parque Tapgol o segundo, mas os números, já abolidos, não indicavam hierarquia.
    vi:
      title: Sungnyemun thành quốc bảo số một
      summary: Theo luật di sản mới, hơn một trăm quốc bảo được công nhận cùng lúc. Cổng Sungnyemun mang số một, tháp cẩm thạch ở công viên Tapgol số hai, dù số hiệu không phải thứ hạng và nay đã bỏ.
    th:
      title: ซุงนเยมุนเป็นสมบัติชาติหมายเลขหนึ่ง
      summary: สมบัติประจำชาติกว่าร้อยรายการขึ้นทะเบียนพร้อมกันตามกฎหมายมรดกวัฒนธรรมฉบับใหม่ ประตูซุงนเยมุนเป็นหมายเลขหนึ่งและเจดีย์หินอ่อนในสวนทัปกลเป็นหมายเลขสอง แต่เลขนี้ไม่ใช่อันดับและเลิกใช้แล้ว
    id:
      title: Sungnyemun membuka daftar Harta Nasional
      summary: Lebih dari seratus Harta Nasional ditetapkan sekaligus menurut undang-undang cagar budaya yang baru. Gerbang Sungnyemun bernomor satu dan pagoda marmer Taman Tapgol nomor dua, meski nomor yang kini dihapus itu bukan peringkat.
