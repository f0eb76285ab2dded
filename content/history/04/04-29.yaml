- id: 1932-yun-bong-gil-in-shanghai
  year: 1932
  calendar: gregorian
  placeIds: [tour-125968, tour-127643]
  source:
    dataset: khs
    reference: '1123405680000'
  texts:
    ko:
      title: 윤봉길 의거
      summary: 윤봉길이 상하이 훙커우 공원의 일본군 전승 기념식에 폭탄을 던져 군 사령관 등을 숨지게 했고, 이 일로 임시정부는 중국의 지원을 얻었습니다. 그해 처형된 그를 고향 예산의 충의사가 기립니다.
    en:
      title: Yun Bong-gil's attack in Shanghai
      summary: Yun Bong-gil threw a bomb at a Japanese victory ceremony in Shanghai, fatally wounding the army commander and winning Chinese support for Korea's exiled government. Executed that December, he is honoured at Chunguisa Shrine in his native Yesan.
    ja:
      title: 尹奉吉の上海爆弾事件
      summary: 尹奉吉が上海での日本の戦勝祝賀式典に爆弾を投げて軍司令官らを死傷させ、臨時政府は中国の支援を得るようになりました。同年12月に処刑された彼は、故郷の礼山の忠義祠にまつられています。
    zh-Hans:
      title: 尹奉吉虹口公园投弹
      summary: 尹奉吉向日军在上海虹口公园举行的祝捷典礼投掷炸弹，致日军司令官伤重身亡，临时政府由此获得中国的支持。他于同年十二月被处死，故乡礼山的忠义祠供奉着他。
    es:
      title: El ataque de Yun Bong-gil en Shanghái
      summary: Yun Bong-gil lanzó una bomba en una ceremonia japonesa de victoria en Shanghái, hirió de muerte al comandante y ganó apoyo chino para el Gobierno coreano en el exilio. Ejecutado en diciembre, es honrado en el Santuario Chunguisa de su Yesan natal.
    pt:
      title: O ataque de Yun Bong-gil em Xangai
      summary: Yun Bong-gil lançou uma bomba numa cerimônia japonesa de vitória em Xangai, feriu de morte o comandante e conquistou apoio chinês ao governo coreano no exílio. Executado em dezembro, é homenageado no Santuário Chunguisa, em Yesan, sua terra natal.
    vi:
      title: Yun Bong-gil ném bom ở Thượng Hải
      summary: Yun Bong-gil ném bom vào lễ mừng chiến thắng của Nhật ở Thượng Hải, khiến viên tư lệnh tử thương và giúp chính phủ lưu vong được Trung Quốc ủng hộ. Bị xử tử tháng 12 năm đó, ông được thờ ở Đền Chunguisa tại quê nhà Yesan.
    th:
      title: ยุนบงกิลลงมือที่เซี่ยงไฮ้
      summary: ยุนบงกิลขว้างระเบิดใส่พิธีฉลองชัยของญี่ปุ่นในเซี่ยงไฮ้ ทำให้ผู้บัญชาการทหารบาดเจ็บจนเสียชีวิต และทำให้จีนหนุนรัฐบาลพลัดถิ่นเกาหลี เขาถูกประหารในเดือนธันวาคม และได้รับการเชิดชูที่ศาลชุงอึยซาในเยซันบ้านเกิด
    id:
      title: Serangan Yun Bong-gil di Shanghai
      summary: Yun Bong-gil melempar bom ke upacara kemenangan Jepang di Shanghai, menewaskan panglimanya dan membuat Tiongkok mendukung pemerintah Korea di pengasingan. Ia dieksekusi pada Desember dan dihormati di Kuil Chunguisa di kampung halamannya, Yesan.
- id: 1210-jinul-dies
  year: 1210
  calendar: gregorian
  lunarDate: { year: 1210, month: 3, day: 27 }
  placeIds: [tour-126371]
  source:
    dataset: kowiki-article
    reference: 지눌
  texts:
    ko:
      title: 보조국사 지눌 입적
      summary: 참선과 경전 공부를 함께 닦아야 한다고 가르쳐 한국 선불교의 틀을 세운 지눌이 입적했습니다. 자신이 일으킨 송광사에서 마지막 설법을 마치고 앉은 채 숨을 거두었다고 전합니다.
    en:
      title: The Seon master Jinul dies
      summary: Jinul, who shaped Korean Buddhism by teaching that meditation and the study of scripture belong together, died at Songgwangsa, the monastery he had built up. He is said to have passed away still seated after answering questions at his last sermon.
    ja:
      title: 知訥が入寂
      summary: 座禅と教学をともに修めるべきだと説いて韓国仏教の礎を築いた知訥が、自ら興した松広寺で入寂しました。最後の説法で問いに答えたのち、座ったまま息を引き取ったと伝えられます。
    zh-Hans:
      title: 普照国师知讷圆寂
      summary: 主张禅修与经教并重、奠定韩国佛教基础的知讷，在他一手振兴的松广寺圆寂。相传他在最后一次说法中回答提问后，端坐而逝。
    es:
      title: Muere el maestro seon Jinul
      summary: Jinul, que marcó el budismo coreano al enseñar que meditación y estudio de las escrituras van unidos, murió en Songgwangsa, el monasterio que había engrandecido. Se dice que expiró sentado tras responder preguntas en su último sermón.
    pt:
      title: Morre o mestre seon Jinul
      summary: Jinul, que moldou o budismo coreano ao ensinar que meditação e estudo das escrituras andam juntos, morreu em Songgwangsa, o mosteiro que fizera crescer. Diz-se que partiu ainda sentado, após responder a perguntas em seu último sermão.
    vi:
      title: Thiền sư Jinul viên tịch
      summary: Jinul, người định hình Phật giáo Hàn Quốc với chủ trương thiền và giáo song tu, viên tịch tại Songgwangsa, ngôi chùa do ngài gây dựng. Tương truyền ngài ngồi mà hóa sau khi giải đáp các câu hỏi trong buổi thuyết pháp cuối.
    th:
      title: พระชีนุลมรณภาพ
      summary: พระชีนุล ผู้วางรากฐานพุทธศาสนาเกาหลีด้วยคำสอนให้ฝึกสมาธิควบคู่กับศึกษาคัมภีร์ มรณภาพที่วัดซงกวังซาซึ่งท่านสร้างให้รุ่งเรือง เล่ากันว่าท่านละสังขารในท่านั่งหลังตอบคำถามในการเทศน์ครั้งสุดท้าย
    id:
      title: Guru Seon Jinul wafat
      summary: Jinul, yang membentuk agama Buddha Korea dengan ajaran bahwa meditasi dan kajian kitab harus seiring, wafat di Songgwangsa, biara yang ia besarkan. Konon ia berpulang dalam posisi duduk setelah menjawab pertanyaan pada khotbah terakhirnya.
