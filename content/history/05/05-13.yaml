- id: 1593-royal-tombs-desecrated
  year: 1593
  calendar: gregorian
  lunarDate: { year: 1593, month: 4, day: 13 }
  placeIds: [tour-126525]
  source:
    dataset: annals
    reference: wna_12604013_002
  texts:
    ko:
      title: 파헤쳐진 선릉과 정릉
      summary: 일본군이 성종과 정현왕후의 선릉, 중종의 정릉을 파헤쳤다는 보고가 피란 중인 조정에 닿았습니다. 전쟁 뒤 조선은 국교 회복의 조건으로 범인을 넘기라고 요구했고, 다시 쌓은 능은 지금 강남의 숲속에 있습니다.
    en:
      title: Two royal tombs are found violated
      summary: The court, a refugee from the war, learned that Japanese troops had dug open Seolleung and Jeongneung, the tombs of Kings Seongjong and Jungjong. Joseon later made handing over the culprits a condition of peace, and the rebuilt mounds stand in Gangnam.
    ja:
      title: 暴かれた宣陵と靖陵
      summary: 日本軍が成宗の宣陵と中宗の靖陵を掘り返したとの報告が、避難中の朝廷に届きました。朝鮮はのちに犯人の引き渡しを国交回復の条件とし、築き直された陵はいま江南にあります。
    zh-Hans:
      title: 宣陵与靖陵被掘
      summary: 避难中的朝廷接到报告，日军掘开了成宗的宣陵和中宗的靖陵。战后朝鲜把交出掘陵者作为复交的条件，重修的陵墓如今位于江南。
    es:
      title: Dos tumbas reales profanadas
      summary: La corte, huida por la guerra, supo que tropas japonesas habían abierto Seolleung y Jeongneung, las tumbas de los reyes Seongjong y Jungjong. Joseon exigió después la entrega de los culpables como condición de paz, y los túmulos rehechos están en Gangnam.
    pt:
      title: Duas tumbas reais profanadas
      summary: A corte, refugiada da guerra, soube que tropas japonesas haviam aberto Seolleung e Jeongneung, as tumbas dos reis Seongjong e Jungjong. Joseon depois exigiu a entrega dos culpados como condição de paz, e os túmulos refeitos ficam em Gangnam.
    vi:
      title: Hai lăng vua bị đào phá
      summary: Triều đình đang lánh nạn nhận tin quân Nhật đã đào Seolleung và Jeongneung, lăng của vua Seongjong và Jungjong. Về sau Joseon đặt việc giao nộp thủ phạm làm điều kiện giảng hòa, và các lăng đắp lại nay nằm ở Gangnam.
    th:
      title: สุสานหลวงสองแห่งถูกขุด
      summary: ราชสำนักซึ่งกำลังลี้ภัยสงครามได้ข่าวว่าทหารญี่ปุ่นขุดซอลลึงและชองนึง สุสานของพระเจ้าซองจงและพระเจ้าชุงจง ภายหลังโชซอนตั้งการส่งตัวผู้กระทำเป็นเงื่อนไขคืนสัมพันธ์ และเนินสุสานที่สร้างใหม่อยู่ในย่านคังนัม
    id:
      title: Dua makam raja dibongkar
      summary: Istana yang sedang mengungsi mendapat kabar bahwa tentara Jepang membongkar Seolleung dan Jeongneung, makam Raja Seongjong dan Jungjong. Joseon kelak menjadikan penyerahan pelakunya syarat perdamaian, dan gundukan yang dibangun ulang berada di Gangnam.
