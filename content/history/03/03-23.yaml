- id: 1908-shooting-of-durham-stevens
  year: 1908
  calendar: gregorian
  placeIds: [tour-126521]
  source:
    dataset: kowiki-day-page
    reference: '03-23'
  texts:
    ko:
      title: 장인환·전명운 의거
      summary: 일본의 한국 지배를 공개적으로 옹호한 외교 고문 스티븐스를 샌프란시스코에서 전명운과 장인환이 저격했습니다. 재미 한인의 독립운동을 하나로 모으는 계기가 되었고, 두 사람은 국립서울현충원에 묻혀 있습니다.
    en:
      title: The shooting of Durham Stevens
      summary: In San Francisco, Jeon Myeong-un and Jang In-hwan fatally attacked Durham Stevens, a diplomatic adviser who had publicly praised Japan's control of Korea. The case united Koreans in America behind the independence cause, and both men are buried in Seoul National Cemetery.
    ja:
      title: スティーブンス狙撃事件
      summary: 日本の韓国支配を公然と擁護した外交顧問スティーブンスを、サンフランシスコで田明雲と張仁煥が襲撃しました。事件は在米韓国人の独立運動を結束させ、二人は国立ソウル顕忠院に葬られています。
    zh-Hans:
      title: 史蒂文斯遇刺
      summary: 公开为日本控制韩国辩护的外交顾问史蒂文斯，在旧金山遭田明云和张仁焕袭击身亡。此案促使旅美韩人团结投身独立运动，两人都安葬在国立首尔显忠院。
    es:
      title: El atentado contra Durham Stevens
      summary: En San Francisco, Jeon Myeong-un y Jang In-hwan hirieron de muerte a Durham Stevens, asesor diplomático que había elogiado el control japonés de Corea. El caso unió a los coreanos de Estados Unidos por la independencia, y ambos yacen en el Cementerio Nacional de Seúl.
    pt:
      title: O atentado contra Durham Stevens
      summary: Em São Francisco, Jeon Myeong-un e Jang In-hwan feriram de morte Durham Stevens, conselheiro diplomático que elogiara o controle japonês da Coreia. O caso uniu os coreanos dos Estados Unidos pela independência, e ambos estão no Cemitério Nacional de Seul.
    vi:
      title: Vụ bắn Durham Stevens
      summary: Tại San Francisco, Jeon Myeong-un và Jang In-hwan tấn công khiến Durham Stevens, cố vấn ngoại giao từng ca ngợi việc Nhật kiểm soát Hàn Quốc, tử thương. Vụ việc gắn kết người Hàn ở Mỹ vì độc lập, và cả hai được an táng tại Nghĩa trang Quốc gia Seoul.
    th:
      title: เหตุยิงเดอรัม สตีเวนส์
      summary: ที่ซานฟรานซิสโก ชอนมยองอุนและชางอินฮวันลอบสังหารเดอรัม สตีเวนส์ ที่ปรึกษาการทูตผู้ยกย่องการที่ญี่ปุ่นควบคุมเกาหลี คดีนี้รวมชาวเกาหลีในอเมริกาให้ร่วมกันเพื่อเอกราช และทั้งสองฝังอยู่ที่สุสานแห่งชาติโซล
    id:
      title: Penembakan Durham Stevens
      summary: Di San Francisco, Jeon Myeong-un dan Jang In-hwan menewaskan Durham Stevens, penasihat diplomatik yang terang-terangan memuji kendali Jepang atas Korea. Kasus itu menyatukan warga Korea di Amerika demi kemerdekaan, dan keduanya dimakamkan di Taman Makam Nasional Seoul.
