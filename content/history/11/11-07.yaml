- id: 1856-death-of-kim-jeong-hui
  year: 1856
  calendar: gregorian
  lunarDate: { year: 1856, month: 10, day: 10 }
  placeIds: [tour-126504]
  source:
    dataset: annals
    reference: wya_10710010_003
  texts:
    ko:
      title: 추사 김정희, 세상을 떠나다
      summary: 옛 비석을 연구하고 독창적인 글씨를 이룬 김정희가 일흔 살로 세상을 떠났습니다. 숨지기 사흘 전에 썼다고 전하는 판전 현판이 서울 봉은사에 걸려 있습니다.
    en:
      title: The calligrapher Kim Jeong-hui dies
      summary: Kim Jeong-hui, a scholar of ancient inscriptions and Korea's most original calligrapher, died at seventy. The signboard of the woodblock hall at Bongeunsa Temple is said to be his last work, brushed three days earlier.
    ja:
      title: 書家の金正喜が死去
      summary: 古い碑文を研究し、独創的な書を打ち立てた金正喜が七十歳で亡くなりました。その三日前に書いたと伝わる板殿の扁額が、奉恩寺に掛かっています。
    zh-Hans:
      title: 书法家金正喜去世
      summary: 钻研金石、自成一体的书法家金正喜辞世，享年七十岁。奉恩寺的板殿匾额相传是他去世前三天写下的绝笔。
    es:
      title: Muere el calígrafo Kim Jeong-hui
      summary: Kim Jeong-hui, estudioso de inscripciones antiguas y el calígrafo más original de Corea, murió a los setenta años. El rótulo de la sala de planchas del Templo Bongeunsa sería su última obra, trazada tres días antes.
    pt:
      title: Morre o calígrafo Kim Jeong-hui
      summary: Kim Jeong-hui, estudioso de inscrições antigas e o calígrafo mais original da Coreia, morreu aos setenta anos. A placa do salão de matrizes do Templo Bongeunsa seria sua última obra, traçada três dias antes.
    vi:
      title: Nhà thư pháp Kim Jeong-hui qua đời
      summary: Kim Jeong-hui, nhà nghiên cứu văn bia và bậc thầy thư pháp độc đáo nhất Hàn Quốc, mất ở tuổi bảy mươi. Bức hoành nhà mộc bản Chùa Bongeunsa tương truyền là tuyệt bút, viết ba ngày trước đó.
    th:
      title: คิมจองฮีถึงแก่กรรม
      summary: คิมจองฮี ผู้ศึกษาจารึกโบราณและนักเขียนพู่กันผู้มีเอกลักษณ์ที่สุดของเกาหลี ถึงแก่กรรมในวัยเจ็ดสิบ ป้ายหอแม่พิมพ์ที่วัดพงอึนซาเล่ากันว่าเป็นผลงานสุดท้ายซึ่งเขียนสามวันก่อนหน้านั้น
    id:
      title: Kaligrafer Kim Jeong-hui wafat
      summary: Kim Jeong-hui, peneliti prasasti kuno dan kaligrafer paling orisinal di Korea, wafat pada usia tujuh puluh. Papan nama balai cetakan kayu Kuil Bongeunsa konon karya terakhirnya, ditulis tiga hari sebelumnya.
