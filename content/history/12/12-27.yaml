- id: 2022-mireuksa-reliquary-designated
  year: 2022
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-127977]
  source:
    dataset: khs
    reference: '1113503400000'
  texts:
    ko:
      title: 미륵사지 사리장엄구, 국보가 되다
      summary: '2009년 익산 미륵사지 서탑 안에서 나온 백제의 사리장엄구가 국보로 지정되었습니다. 함께 나온 금판은 639년에 사리를 모신 이가 전설 속 선화공주가 아닌 백제 귀족 출신의 왕비라고 전합니다.'
    en:
      title: Mireuksa's reliquary becomes a National Treasure
      summary: The Baekje reliquary found in 2009 inside Mireuksa's west pagoda was designated a National Treasure. Its gold plate, dated 639, names the patron as a queen from a Baekje noble family, not the Silla princess of legend.
    ja:
      title: 弥勒寺の舎利荘厳具が国宝に
      summary: '2009年に弥勒寺跡の西塔から見つかった百済の舎利荘厳具が、国宝に指定されました。639年の金板は、発願者を伝説の新羅の王女ではなく、百済貴族出身の王妃と記しています。'
    zh-Hans:
      title: 弥勒寺舍利庄严具列为国宝
      summary: '2009年在弥勒寺址西塔内发现的百济舍利庄严具被指定为国宝。639年的金板记载，发愿者是出身百济贵族的王后，而非传说中的新罗公主。'
    es:
      title: El relicario de Mireuksa, Tesoro Nacional
      summary: Se declaró Tesoro Nacional el relicario de Baekje hallado en 2009 en la pagoda oeste de Mireuksa. Su lámina de oro de 639 nombra como donante a una reina de la nobleza de Baekje, no a la legendaria princesa de Silla.
    pt:
      title: O relicário de Mireuksa vira Tesouro Nacional
      summary: Foi declarado Tesouro Nacional o relicário de Baekje achado em 2009 no pagode oeste de Mireuksa. Sua placa de ouro de 639 aponta como doadora uma rainha da nobreza de Baekje, e não a lendária princesa de Silla.
    vi:
      title: Bộ xá lợi Mireuksa thành quốc bảo
      summary: Bộ đồ đựng xá lợi thời Baekje tìm thấy năm 2009 trong tháp tây Mireuksa được công nhận là quốc bảo. Lá vàng đề năm 639 ghi thí chủ là vương hậu gốc quý tộc Baekje, không phải công chúa Silla trong truyền thuyết.
    th:
      title: ผอบพระธาตุมีรึกซาเป็นสมบัติชาติ
      summary: ชุดผอบพระธาตุสมัยแพ็กเจที่พบใน ค.ศ. 2009 ในเจดีย์ตะวันตกวัดมีรึกซาได้เป็นสมบัติประจำชาติ แผ่นทองจาก ค.ศ. 639 ระบุว่าผู้สร้างคือมเหสีจากตระกูลขุนนางแพ็กเจ ไม่ใช่เจ้าหญิงชิลลาในตำนาน
    id:
      title: Relikuarium Mireuksa menjadi Harta Nasional
      summary: Relikuarium Baekje yang ditemukan pada 2009 di pagoda barat Mireuksa ditetapkan sebagai Harta Nasional. Lempeng emas bertahun 639 menyebut penyumbangnya ratu dari bangsawan Baekje, bukan putri Silla dalam legenda.
