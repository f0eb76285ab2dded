- id: 2007-jungmyeongjeon-rejoins-deoksugung
  year: 2007
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126509]
  source:
    dataset: tourapi
    reference: '1017547'
  texts:
    ko:
      title: 중명전, 다시 덕수궁의 품으로
      summary: 황실 도서관으로 지어졌고 1905년 을사늑약이 강요된 중명전이 사적 덕수궁에 편입되었습니다. 오랫동안 민간의 손을 거친 이 붉은 벽돌 건물은 복원되어 담장 밖의 전시관이 되었습니다.
    en:
      title: Jungmyeongjeon rejoins its palace
      summary: Jungmyeongjeon, the imperial library where Japan imposed its protectorate treaty in 1905, was added to the Historic Site of Deoksugung. After decades in private hands, the red-brick hall outside today's palace wall has been restored as a museum.
    ja:
      title: 重明殿が再び徳寿宮の一部に
      summary: 皇室の図書館として建てられ、1905年に日本が保護条約を強いた重明殿が、史跡の徳寿宮に編入されました。長く民間の手にあったこの赤れんがの建物は復元され、塀の外の展示館になっています。
    zh-Hans:
      title: 重明殿重归德寿宫
      summary: 原为皇室图书馆、1905年日本强迫签订保护条约之地的重明殿，被并入史迹德寿宫。这座宫墙外的红砖建筑曾长期归私人所有，如今已修复为展览馆。
    es:
      title: Jungmyeongjeon vuelve a su palacio
      summary: Jungmyeongjeon, la biblioteca imperial donde Japón impuso su protectorado en 1905, se incorporó al Sitio Histórico de Deoksugung. Tras décadas en manos privadas, este edificio de ladrillo rojo, fuera del muro actual, ha sido restaurado como museo.
    pt:
      title: Jungmyeongjeon volta ao seu palácio
      summary: Jungmyeongjeon, a biblioteca imperial onde o Japão impôs seu protetorado em 1905, foi incorporada ao Sítio Histórico de Deoksugung. Após décadas em mãos particulares, o prédio de tijolos vermelhos, fora do muro atual, foi restaurado como museu.
    vi:
      title: Jungmyeongjeon trở về với Deoksugung
      summary: Jungmyeongjeon, thư viện hoàng gia nơi Nhật Bản ép ký hiệp ước bảo hộ năm 1905, được nhập vào Di tích Lịch sử Deoksugung. Sau nhiều thập kỷ thuộc tư nhân, tòa nhà gạch đỏ ngoài tường cung đã được trùng tu thành nhà trưng bày.
    th:
      title: ชุงมยองจอนกลับเป็นส่วนหนึ่งของวัง
      summary: ชุงมยองจอน หอสมุดหลวงที่ญี่ปุ่นบังคับทำสนธิสัญญารัฐในอารักขาเมื่อ ค.ศ. 1905 ถูกรวมเข้ากับโบราณสถานท็อกซูกุง อาคารอิฐแดงนอกกำแพงวังนี้เป็นของเอกชนอยู่หลายสิบปี ก่อนบูรณะเป็นหอนิทรรศการ
    id:
      title: Jungmyeongjeon kembali ke istananya
      summary: Jungmyeongjeon, perpustakaan kekaisaran tempat Jepang memaksakan perjanjian protektorat pada 1905, dimasukkan ke Situs Bersejarah Deoksugung. Setelah puluhan tahun dimiliki swasta, gedung bata merah di luar tembok istana ini dipugar menjadi museum.
