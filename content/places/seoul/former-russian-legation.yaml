id: tour-250362
region: seoul
lat: 37.5681
lng: 126.9716
address: 서울특별시 중구 정동길 21-18
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: joseon
texts:
  ko:
    name: 구 러시아공사관
    description: 정동 언덕의 이 흰 탑은 1890년에 완공된 러시아공사관에서 유일하게 남은 부분입니다. 러시아인 사바틴이 설계했다는 르네상스풍 본관은 한국전쟁 때 무너졌습니다. 1896년 2월, 왕비가 일본인들에게 살해된 뒤 신변에 위협을 느끼던 고종이 세자와 함께 이곳으로 몸을 피해 1년 동안 나랏일을 보았습니다. 이를 아관파천이라 합니다. 탑을 둘러본 뒤에는 덕수궁 쪽으로 이어지는 돌담길인 고종의 길을 걸어 보십시오.
  en:
    name: Former Russian Legation
    description: This white tower on a hill in Jeong-dong is all that remains of the Russian legation, completed in 1890. The Renaissance-style building, attributed to the Russian architect Sabatin, was destroyed in the Korean War. In February 1896, fearing for his life after Japanese agents had killed his queen, King Gojong fled here with the crown prince and governed from the legation for a year. After seeing the tower, follow the walled lane called King Gojong's Road towards Deoksugung Palace.
  ja:
    name: 旧ロシア公使館
    description: 貞洞の丘に立つこの白い塔は、1890年に完成したロシア公使館で唯一残った部分です。ロシア人のサバチンが設計したとされるルネサンス風の本館は、朝鮮戦争で失われました。1896年2月、王妃を日本人らに殺害されて身の危険を感じていた高宗は、世子とともにここへ逃れ、1年にわたって政務を執りました。これを露館播遷といいます。塔を見たあとは、徳寿宮の方へ続く石塀の小道「高宗の道」を歩いてみてください。
  zh-Hans:
    name: 旧俄国公使馆
    description: 贞洞山坡上的这座白塔，是1890年落成的俄国公使馆仅存的部分。据说由俄国人萨巴京设计的文艺复兴式主楼毁于朝鲜战争。1896年2月，高宗在王妃被日本人杀害后深感性命难保，带着世子逃到这里，处理国政长达一年，史称俄馆播迁。看过白塔之后，不妨沿着通往德寿宫方向的石墙小路“高宗之路”走一走。
  es:
    name: Antigua Legación Rusa
    description: Esta torre blanca sobre una colina de Jeong-dong es cuanto queda de la legación rusa, terminada en 1890. El edificio de estilo renacentista, atribuido al arquitecto ruso Sabatin, fue destruido en la guerra de Corea. En febrero de 1896, temiendo por su vida después de que agentes japoneses asesinaran a la reina, el rey Gojong huyó aquí con el príncipe heredero y gobernó desde la legación durante un año. Tras ver la torre, siga entre muros el Camino del rey Gojong hacia el Palacio Deoksugung.
  pt:
    name: Antiga Legação Russa
    description: Esta torre branca numa colina de Jeong-dong é tudo o que resta da legação russa, concluída em 1890. O prédio de estilo renascentista, atribuído ao arquiteto russo Sabatin, foi destruído na Guerra da Coreia. Em fevereiro de 1896, temendo pela vida depois que agentes japoneses assassinaram a rainha, o rei Gojong fugiu para cá com o príncipe herdeiro e governou da legação por um ano. Depois de ver a torre, siga entre muros pelo Caminho do Rei Gojong rumo ao Palácio Deoksugung.
  vi:
    name: Công sứ quán Nga cũ
    description: Ngọn tháp trắng trên đồi Jeong-dong là phần duy nhất còn lại của công sứ quán Nga hoàn thành năm 1890. Tòa nhà kiểu Phục hưng, được cho là do kiến trúc sư Nga Sabatin thiết kế, đã bị phá hủy trong Chiến tranh Triều Tiên. Tháng 2 năm 1896, lo sợ cho tính mạng sau khi vương hậu bị người Nhật sát hại, vua Gojong cùng thế tử lánh đến đây và điều hành việc nước suốt một năm. Xem tháp xong, hãy theo lối đi giữa hai bức tường mang tên Đường vua Gojong về phía Cung điện Deoksugung.
  th:
    name: สถานอัครราชทูตรัสเซียเดิม
    description: หอคอยสีขาวบนเนินย่านชองดงนี้คือส่วนเดียวที่เหลืออยู่ของสถานอัครราชทูตรัสเซียซึ่งสร้างเสร็จใน ค.ศ. 1890 อาคารแบบเรอแนซ็องส์ที่เชื่อว่าซาบาติน สถาปนิกชาวรัสเซียเป็นผู้ออกแบบ พังลงในสงครามเกาหลี เมื่อเดือนกุมภาพันธ์ ค.ศ. 1896 พระเจ้าโคจงซึ่งทรงหวั่นภัยหลังพระมเหสีถูกชาวญี่ปุ่นปลงพระชนม์ ได้เสด็จลี้ภัยมาที่นี่พร้อมรัชทายาทและว่าราชการอยู่หนึ่งปี ชมหอคอยแล้วลองเดินตามทางเลียบกำแพงที่ชื่อถนนพระเจ้าโคจงไปทางพระราชวังท็อกซูกุง
  id:
    name: Bekas Kedutaan Rusia
    description: Menara putih di bukit Jeong-dong ini adalah satu-satunya sisa kedutaan Rusia yang rampung pada 1890. Gedung bergaya Renaisans yang disebut sebagai rancangan arsitek Rusia Sabatin itu hancur dalam Perang Korea. Pada Februari 1896, karena merasa terancam setelah permaisurinya dibunuh agen Jepang, Raja Gojong mengungsi ke sini bersama putra mahkota dan memerintah dari kedutaan selama setahun. Setelah melihat menara, susuri lorong bertembok bernama Jalan Raja Gojong ke arah Istana Deoksugung.
