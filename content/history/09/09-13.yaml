- id: 1458-tripitaka-copies-presented
  year: 1458
  calendar: gregorian
  lunarDate: { year: 1458, month: 7, day: 27 }
  placeIds: [tour-126175]
  source:
    dataset: annals
    reference: wga_10407027_003
  texts:
    ko:
      title: 새로 찍은 대장경을 바치다
      summary: 해인사에서 경전 인쇄를 감독한 관리가 새로 찍은 대장경 세 벌을 불심 깊은 세조에게 바쳤습니다. 이때 쓰인 팔만여 장의 고려 목판은 지금도 해인사에 보관되어 있습니다.
    en:
      title: New copies of the Tripitaka for King Sejo
      summary: The official supervising the printing of scriptures at Haeinsa Temple presented three new sets of the Buddhist canon to the devout King Sejo. The more than eighty thousand Goryeo woodblocks used to print them are still kept at the temple.
    ja:
      title: 新たに刷った大蔵経を献上
      summary: 海印寺で経典の印刷を監督した役人が、新しく刷った大蔵経三部を信仰の篤い世祖に献上しました。このとき使われた八万枚余りの高麗時代の版木は、今も海印寺に保管されています。
    zh-Hans:
      title: 新印大藏经进献世祖
      summary: 在海印寺监督印经的官员，将三部新印的大藏经进献给笃信佛教的世祖。当时所用的八万多块高丽经板，至今仍保存在海印寺。
    es:
      title: Nuevas copias del Tripitaka para el rey Sejo
      summary: El funcionario que supervisaba la impresión de escrituras en el Templo Haeinsa entregó tres juegos nuevos del canon budista al devoto rey Sejo. Las más de ochenta mil planchas de madera de Goryeo con que se imprimieron siguen en el templo.
    pt:
      title: Novas cópias do Tripitaka para o rei Sejo
      summary: O funcionário que supervisionava a impressão de escrituras no Templo Haeinsa entregou três novos conjuntos do cânone budista ao devoto rei Sejo. As mais de oitenta mil matrizes de madeira de Goryeo usadas na impressão continuam no templo.
    vi:
      title: Dâng Đại tạng kinh mới in lên vua Sejo
      summary: Viên quan giám sát việc in kinh ở Chùa Haeinsa dâng ba bộ Đại tạng kinh mới in lên vua Sejo, một người sùng đạo Phật. Hơn tám mươi nghìn mộc bản thời Goryeo dùng để in vẫn được lưu giữ tại chùa.
    th:
      title: ถวายพระไตรปิฎกฉบับพิมพ์ใหม่
      summary: ขุนนางผู้ควบคุมการพิมพ์คัมภีร์ที่วัดแฮอินซาถวายพระไตรปิฎกที่พิมพ์ใหม่สามชุดแด่พระเจ้าเซโจผู้ทรงเลื่อมใสในพุทธศาสนา แม่พิมพ์ไม้สมัยโครยอกว่าแปดหมื่นแผ่นที่ใช้พิมพ์ยังคงเก็บรักษาไว้ที่วัดแห่งนี้
    id:
      title: Cetakan baru Tripitaka untuk Raja Sejo
      summary: Pejabat yang mengawasi pencetakan kitab di Kuil Haeinsa mempersembahkan tiga set baru kanon Buddha kepada Raja Sejo yang taat beragama. Lebih dari delapan puluh ribu papan kayu zaman Goryeo yang dipakai untuk mencetaknya masih tersimpan di kuil itu.
