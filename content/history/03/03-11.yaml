- id: 2010-beopjeong-dies
  year: 2010
  calendar: gregorian
  placeIds: [tour-126371]
  source:
    dataset: kowiki-article
    reference: 길상사 (서울)
  texts:
    ko:
      title: 법정 스님 입적
      summary: 수필집 무소유로 널리 사랑받은 법정 스님이 서울 길상사에서 입적했습니다. 유골은 그가 홀로 지내던 송광사 뒷산 불일암의 나무 아래에 모셔졌습니다.
    en:
      title: The monk Beopjeong dies
      summary: Beopjeong, the Buddhist monk whose essays on living without possessions were loved by generations of Korean readers, died in Seoul. His ashes lie under a tree at Buriram, the hermitage above Songgwangsa Temple where he had lived alone.
    ja:
      title: 法頂和尚が入寂
      summary: 随筆集「無所有」で広く愛された僧侶、法頂がソウルで入寂しました。遺骨は、ひとりで暮らした松広寺の裏山の仏日庵にある木の下に納められています。
    zh-Hans:
      title: 法顶禅师圆寂
      summary: 以随笔集《无所有》深受读者喜爱的法顶禅师在首尔圆寂。他的骨灰安放在松广寺后山佛日庵的一棵树下，那里是他曾经独居的地方。
    es:
      title: Muere el monje Beopjeong
      summary: Beopjeong, el monje budista cuyos ensayos sobre vivir sin posesiones cautivaron a generaciones de lectores, murió en Seúl. Sus cenizas reposan bajo un árbol de Buriram, la ermita sobre el Templo Songgwangsa donde vivió solo.
    pt:
      title: Morre o monge Beopjeong
      summary: Beopjeong, o monge budista cujos ensaios sobre viver sem posses encantaram gerações de leitores, morreu em Seul. Suas cinzas repousam sob uma árvore em Buriram, o eremitério acima do Templo Songgwangsa onde viveu sozinho.
    vi:
      title: Thiền sư Beopjeong viên tịch
      summary: Beopjeong, nhà sư được bao thế hệ độc giả yêu mến qua tập tùy bút Vô sở hữu, viên tịch tại Seoul. Tro cốt của ngài nằm dưới một gốc cây ở am Buriram phía trên Chùa Songgwangsa, nơi ngài từng sống một mình.
    th:
      title: พระพอบจองมรณภาพ
      summary: พระพอบจอง ผู้เขียนความเรียงว่าด้วยการไม่ครอบครองซึ่งเป็นที่รักของนักอ่านหลายรุ่น มรณภาพที่โซล อัฐิของท่านอยู่ใต้ต้นไม้ที่อาศรมพูริรัมเหนือวัดซงกวังซา ซึ่งท่านเคยพำนักเพียงลำพัง
    id:
      title: Biksu Beopjeong wafat
      summary: Beopjeong, biksu yang esainya tentang hidup tanpa kepemilikan dicintai pembaca lintas generasi, wafat di Seoul. Abunya disemayamkan di bawah pohon di Buriram, pertapaan di atas Kuil Songgwangsa tempat ia pernah hidup sendiri.
