- id: 1413-roe-deer-at-sungnyemun
  year: 1413
  calendar: gregorian
  lunarDate: { year: 1413, month: 5, day: 17 }
  placeIds: [tour-128162]
  source:
    dataset: annals
    reference: wca_11305017_001
  texts:
    ko:
      title: 숭례문으로 들어온 노루
      summary: 노루 한 마리가 숭례문을 지나 도성 안으로 들어오자, 조정이 괴이한 일을 푸는 제사인 해괴제를 지냈습니다. 들짐승이 성안에 나타나는 것을 하늘의 경고로 여겼기에 사관은 이 일을 실록에 적었습니다.
    en:
      title: A deer walks in through the south gate
      summary: A roe deer wandered into Seoul through Sungnyemun Gate, and the court held a special rite to dispel the bad omen. A wild animal inside the walls was taken as a warning from heaven, so the historians entered it in the royal annals.
    ja:
      title: 崇礼門から入ったノロジカ
      summary: 一頭のノロジカが崇礼門を通って都に入り、朝廷は怪異をはらう祭祀を行いました。野の獣が城内に現れるのは天の警告と考えられたため、史官はこの出来事を実録に記しています。
    zh-Hans:
      title: 狍子闯入崇礼门
      summary: 一只狍子从崇礼门跑进都城，朝廷为此举行了消解怪异的祭祀。当时人们把野兽入城看作上天的警示，史官因而把这件事写进了实录。
    es:
      title: Un corzo entra por la puerta sur
      summary: Un corzo entró en Seúl por la puerta Sungnyemun, y la corte celebró un rito para conjurar el mal presagio. Un animal salvaje intramuros se tomaba por aviso del cielo, así que los cronistas lo anotaron en los anales reales.
    pt:
      title: Um corço entra pelo portão sul
      summary: Um corço entrou em Seul pelo portão Sungnyemun, e a corte realizou um rito para afastar o mau presságio. Um animal selvagem dentro das muralhas era visto como aviso do céu, por isso os cronistas o registraram nos anais reais.
    vi:
      title: Con hoẵng đi qua cổng nam
      summary: Một con hoẵng lạc vào Seoul qua cổng Sungnyemun, và triều đình làm lễ giải điềm gở. Thú hoang xuất hiện trong thành bị coi là lời cảnh báo của trời, nên sử quan đã chép việc này vào thực lục.
    th:
      title: กวางเดินเข้าประตูทิศใต้
      summary: กวางโรตัวหนึ่งหลงเข้าโซลทางประตูซุงนเยมุน ราชสำนักจึงทำพิธีปัดลางร้าย สัตว์ป่าที่เข้ามาในกำแพงเมืองถือเป็นคำเตือนจากฟ้า อาลักษณ์จึงจดเรื่องนี้ไว้ในพงศาวดาร
    id:
      title: Seekor rusa masuk lewat gerbang selatan
      summary: Seekor rusa kecil tersesat ke Seoul melalui Gerbang Sungnyemun, dan istana menggelar upacara tolak bala. Hewan liar di dalam tembok kota dianggap peringatan dari langit, sehingga juru tulis mencatatnya dalam babad kerajaan.
