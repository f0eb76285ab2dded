- id: 1951-armistice-talks-begin
  year: 1951
  calendar: gregorian
  placeIds: [tour-130431]
  source:
    dataset: kowiki-article
    reference: 한국 군사 정전에 관한 협정
  texts:
    ko:
      title: 정전 회담이 시작되다
      summary: 유엔군과 북한군, 중국군 대표가 개성에서 처음 마주 앉아 전쟁을 멈출 방법을 논의했습니다. 회담과 고지전이 함께 이어진 그 뒤 두 해의 과정은 전쟁기념관에서 살펴볼 수 있습니다.
    en:
      title: Armistice talks begin
      summary: United Nations, North Korean and Chinese delegates first sat down in Gaeseong to discuss stopping the war. The War Memorial of Korea traces the two further years in which talks and hill battles went on together.
    ja:
      title: 休戦会談が始まる
      summary: 国連軍と北朝鮮軍、中国軍の代表が開城で初めて向き合い、停戦を話し合いました。会談と高地戦が並行したその後の二年間は、戦争記念館でたどれます。
    zh-Hans:
      title: 停战谈判开始
      summary: 联合国军与朝中双方代表在开城首次会面，商讨停战。此后一边谈判一边争夺高地的两年历程，可以在战争纪念馆了解。
    es:
      title: Empiezan las negociaciones de armisticio
      summary: Delegados de la ONU, Corea del Norte y China se sentaron por primera vez en Gaeseong para hablar de cómo detener la guerra. El Memorial de la Guerra de Corea recorre los dos años siguientes de conversaciones simultáneas a los combates por las colinas.
    pt:
      title: Começam as negociações de armistício
      summary: Delegados da ONU, da Coreia do Norte e da China reuniram-se pela primeira vez em Gaeseong para discutir como deter a guerra. O Memorial da Guerra da Coreia mostra os dois anos seguintes de conversas simultâneas aos combates pelas colinas.
    vi:
      title: Bắt đầu đàm phán đình chiến
      summary: Đại diện Liên Hợp Quốc, Triều Tiên và Trung Quốc lần đầu họp tại Gaeseong để bàn việc ngừng chiến. Đài tưởng niệm Chiến tranh giới thiệu hai năm tiếp theo, khi đàm phán diễn ra song song với các trận giành cao điểm.
    th:
      title: เริ่มเจรจาสงบศึก
      summary: ผู้แทนสหประชาชาติ เกาหลีเหนือ และจีน พบกันครั้งแรกที่แคซองเพื่อหารือการหยุดยิง อนุสรณ์สถานสงครามเกาหลีเล่าถึงสองปีถัดมาที่การเจรจาดำเนินควบคู่กับการรบชิงเนินเขา
    id:
      title: Perundingan gencatan senjata dimulai
      summary: Utusan PBB, Korea Utara, dan Tiongkok pertama kali duduk bersama di Gaeseong untuk membahas penghentian perang. Monumen Perang Korea menelusuri dua tahun berikutnya, ketika perundingan dan pertempuran memperebutkan bukit berjalan bersamaan.
